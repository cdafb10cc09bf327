import { formatClock, formatCount, resolveEvents } from '@toli/domain';
import { Badge, Row } from '../../components';

function EntryBadge({ engine, event: { type, payload } }) {
  const { team, entryName } = engine.describeEntry({ type, ...payload }, () => '');
  const label = payload.clock ? `${entryName} ${formatClock(payload.clock)}` : entryName;
  return <Badge label={label} tone={team === 'A' ? 'primary' : 'neutral'} />;
}

/** Returns the sync sheet's row for `events`, with a badge for each one of `entryTypes`. */
export function describeTimedEvents(events, { engine, entryTypes }) {
  const entryEvents = resolveEvents(events).filter((event) => entryTypes.includes(event.type));
  if (entryEvents.length === 0) return { title: formatCount(events.length, 'match update') };
  return {
    title: formatCount(entryEvents.length, 'score entry', 'score entries'),
    detail: (
      <Row gap="xs" isWrapped>
        {entryEvents.map((event) => (
          <EntryBadge key={event.id} engine={engine} event={event} />
        ))}
      </Row>
    ),
  };
}
