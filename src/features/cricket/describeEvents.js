import { formatCount, resolveEvents } from '@toli/domain';
import { Row } from '../../components';
import { BallChip } from './components/BallChip';

function formatOverRange(firstDelivery, lastDelivery) {
  if (firstDelivery.innings !== lastDelivery.innings) return 'Both innings';
  if (firstDelivery.over === lastDelivery.over) return `Over ${firstDelivery.over + 1}`;
  return `Overs ${firstDelivery.over + 1} to ${lastDelivery.over + 1}`;
}

export function describeEvents(events) {
  const deliveries = resolveEvents(events).filter((event) => event.type === 'delivery');
  if (deliveries.length === 0) return { title: formatCount(events.length, 'score change') };
  return {
    title: `${formatCount(deliveries.length, 'ball')} scored`,
    caption: formatOverRange(deliveries[0].payload, deliveries.at(-1).payload),
    detail: (
      <Row gap="xs" isWrapped>
        {deliveries.map(({ id, payload }) => (
          <BallChip key={id} delivery={payload} />
        ))}
      </Row>
    ),
  };
}
