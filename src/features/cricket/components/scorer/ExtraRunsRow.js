import {
  editDelivery,
  formatCount,
  formatExtraRuns,
  getCompletedRuns,
  getCurrentInnings,
  getMinCompletedRuns,
} from '@toli/domain';
import {
  Column,
  LinkButton,
  ListRow,
  OptionSheet,
  Row,
  Text,
  Touchable,
} from '../../../../components';
import { createStyles, radius, sizes, spacing, useTheme } from '../../../../theme';
import { BallChip } from '../BallChip';
import { NO_BALL_RUN_TYPES } from '../sheets/RunFields';
import { WicketSheet } from '../sheets/WicketSheet';

const ADDITIONAL_RUNS = [1, 2, 3, 4];
const NO_BALL_ADDITIONAL_RUNS = [...ADDITIONAL_RUNS, 6];

/** Returns the over entry of the latest event, if that is an extra without a wicket. */
export function findOpenExtra({ state, events }) {
  const entry = getCurrentInnings(state).currentOver.entries.at(-1);
  const isLatestDelivery = entry?.type === 'delivery' && entry.id === events.at(-1).id;
  if (!isLatestDelivery) return undefined;
  return entry.payload.extraType !== 'none' && !entry.payload.wicketType ? entry : undefined;
}

function ExtraChip({ text, color, isSelected, style, ...touchableProps }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Touchable
      aria-selected={isSelected}
      style={[
        styles.chip,
        color && { borderColor: colors[color] },
        isSelected && styles.selectedChip,
        style,
      ]}
      {...touchableProps}
    >
      <Text variant="bodyStrong" color={isSelected ? 'onInverse' : color} numberOfLines={1}>
        {text}
      </Text>
    </Touchable>
  );
}

/** Adds runs or a wicket to the extra in `entry`. Pressing the selected runs removes them. */
export function ExtraRunsRow({ session, entry, hasUndo = false }) {
  const styles = useStyles();
  const delivery = entry.payload;
  const { byeType = 'none' } = delivery;
  const minRuns = getMinCompletedRuns(delivery);
  const addedRuns = getCompletedRuns(delivery) - minRuns;
  const isNoBall = delivery.extraType === 'noball';
  const runType =
    isNoBall && addedRuns > 0 && NO_BALL_RUN_TYPES.find(({ value }) => value === byeType);

  function amendDelivery(changes) {
    session.amendEvent(entry.id, editDelivery(delivery, changes));
  }

  function openRunTypeSheet() {
    session.openSheet(OptionSheet, {
      title: 'How did the runs come?',
      options: NO_BALL_RUN_TYPES.map(({ value, label }) => ({ value, title: label })),
      value: byeType,
      onSelect: (value) => amendDelivery({ byeType: value }),
    });
  }

  return (
    <Column style={styles.panel}>
      <ListRow
        leading={<BallChip delivery={delivery} />}
        title={`${formatExtraRuns(delivery)} added`}
        caption={runType ? `${runType.label} · tap to change` : 'Anything more off this ball?'}
        minHeight={sizes.touchTarget}
        control={
          hasUndo && (
            <LinkButton
              label="Undo"
              icon="undo-variant"
              color="textDefault"
              style={styles.undo}
              onPress={session.undoLastEvent}
            />
          )
        }
        onPress={runType ? openRunTypeSheet : undefined}
      />
      <Row gap="xs">
        {(isNoBall ? NO_BALL_ADDITIONAL_RUNS : ADDITIONAL_RUNS).map((runs) => (
          <ExtraChip
            key={runs}
            text={`+${runs}`}
            aria-label={`Add ${formatCount(runs, 'run')}`}
            isSelected={runs === addedRuns}
            onPress={() =>
              amendDelivery({ completedRuns: minRuns + (runs === addedRuns ? 0 : runs) })
            }
          />
        ))}
        <ExtraChip
          text="Wicket"
          aria-label="Wicket off this ball"
          color="danger"
          style={styles.wicketChip}
          onPress={() => session.openSheet(WicketSheet, { entry })}
        />
      </Row>
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.warningSubtle,
  },
  undo: { marginRight: spacing.sm },
  chip: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.warning,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.inverse, backgroundColor: colors.inverse },
  wicketChip: { flex: 1.5 },
}));
