import { describeOverEntry, EXTRA_NAMES, formatCount, getCurrentInnings } from '@toli/domain';
import { Row } from '../../../../components';
import { sizes } from '../../../../theme';
import { Key } from '../../../matches/components/Key';
import { Keypad } from '../../../matches/components/Keypad';
import { LastEventRow } from '../../../matches/components/LastEventRow';
import { useRecordDelivery } from '../../useRecordDelivery';
import { useScorerLayout } from '../../useScorerLayout';
import { RetireSheet } from '../sheets/RetireSheet';
import { WicketSheet } from '../sheets/WicketSheet';
import { ExtraRunsRow, findOpenExtra } from './ExtraRunsRow';

const BOUNDARY_KEY_PROPS = {
  4: { fill: 'deliveryFour', content: 'black', hapticType: 'impactMedium' },
  6: { fill: 'deliverySix', content: 'black', hapticType: 'impactMedium' },
};

function describeLastEvent({ state, events, roster }) {
  const getName = (id) => roster.getPlayer(id).shortName;
  const entry = getCurrentInnings(state).currentOver.entries.at(-1);
  if (events.at(-1).type === 'overs_revised') {
    return { title: `Revised to ${formatCount(state.rules.overCount, 'over')}` };
  }
  if (!entry) {
    return { title: 'Ready for the first ball', caption: 'Tap the runs, an extra or Wicket' };
  }
  const { over, ball, bowlerId } = entry.payload;
  return {
    title: describeOverEntry(entry, getName).headline,
    caption:
      entry.type === 'delivery' ? `Ball ${over}.${ball}, off ${getName(bowlerId)}` : undefined,
  };
}

export function DeliveryKeypad({ session }) {
  const { runKeyHeight, isCompact } = useScorerLayout();
  const recordDelivery = useRecordDelivery(session);
  const openExtra = findOpenExtra(session);

  function openWicketSheet() {
    session.openSheet(WicketSheet, { onRetire: () => session.openSheet(RetireSheet) });
  }

  function renderRunKey(runs) {
    return (
      <Key
        key={runs}
        label={runs}
        aria-label={formatCount(runs, 'run')}
        variant="heading"
        height={runKeyHeight}
        onPress={() => recordDelivery({ runs })}
        {...BOUNDARY_KEY_PROPS[runs]}
      />
    );
  }

  return (
    <Keypad>
      {openExtra ? (
        <ExtraRunsRow session={session} entry={openExtra} hasUndo />
      ) : (
        <LastEventRow session={session} {...describeLastEvent(session)} />
      )}
      <Row>
        {Object.entries(EXTRA_NAMES).map(([extraType, label]) => (
          <Key
            key={extraType}
            label={label}
            content="warning"
            height={isCompact ? sizes.touchTarget : undefined}
            onPress={() => recordDelivery({ extraType })}
          />
        ))}
      </Row>
      <Row>{[0, 1, 2, 3].map(renderRunKey)}</Row>
      <Row>
        {[4, 5, 6].map(renderRunKey)}
        <Key
          label="Wicket"
          fill="deliveryWicket"
          content="white"
          variant="title"
          height={runKeyHeight}
          onPress={openWicketSheet}
        />
      </Row>
    </Keypad>
  );
}
