import { useController } from 'react-hook-form';
import {
  Avatar,
  BottomSheet,
  Button,
  Column,
  FieldError,
  Icon,
  Row,
  Text,
  TextField,
  Touchable,
  useSheet,
} from '../../../components';
import { createStyles, radius, sizes, spacing } from '../../../theme';
import { PlayerList } from '../../matches/components/PlayerList';

const AVATAR_SIZE = 32;

function ScorerSheet({ caption, players, onSelect }) {
  const { closeSheet } = useSheet();

  function selectCredit(credit) {
    closeSheet();
    onSelect(credit);
  }

  return (
    <BottomSheet
      title="Who scored?"
      caption={caption}
      isScrollable={false}
      footer={
        <Row>
          <Button
            label="Own goal"
            variant="secondary"
            isFlexible
            onPress={() => selectCredit({ kind: 'own_goal' })}
          />
          <Button
            label="Not sure"
            variant="secondary"
            isFlexible
            onPress={() => selectCredit({ kind: 'goal' })}
          />
        </Row>
      }
    >
      <PlayerList
        players={players}
        getCaption={(player) => player.isGuest && 'Guest'}
        onSelect={(player) => selectCredit({ kind: 'goal', scorerId: player.id })}
      />
    </BottomSheet>
  );
}

/** Edits the form's goal `name`: `{ credit: { kind, scorerId }, clock }`. */
export function GoalRow({ control, name, label, players }) {
  const styles = useStyles();
  const { openSheet } = useSheet();
  const { field: creditField } = useController({ control, name: `${name}.credit` });
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name: `${name}.clock` });
  const { kind, scorerId } = creditField.value;
  const scorer = players.find((player) => player.id === scorerId);
  const scorerText = kind === 'own_goal' ? 'Own goal' : scorer?.name;

  return (
    <Column gap="xs">
      <Row>
        <Touchable
          aria-label={`${label}: ${scorerText ?? 'who scored?'}`}
          style={styles.scorer}
          onPress={() =>
            openSheet(
              <ScorerSheet caption={label} players={players} onSelect={creditField.onChange} />,
            )
          }
        >
          <Column align="center" style={styles.leading}>
            {scorer ? (
              <Avatar player={scorer} size={AVATAR_SIZE} />
            ) : (
              <Icon name="account-plus-outline" size={22} color="textSubtle" />
            )}
          </Column>
          <Text
            variant="subtitle"
            weight={500}
            color={scorerText ? 'textDefault' : 'textSubtle'}
            numberOfLines={1}
            style={styles.scorerName}
          >
            {scorerText ?? 'Who scored?'}
          </Text>
          <Icon name="chevron-down" color="textSubtle" />
        </Touchable>
        <TextField
          ref={ref}
          label={`${label} minute`}
          isLabelHidden
          placeholder="Minute"
          inputMode="tel"
          autoComplete="off"
          value={value}
          style={styles.minuteField}
          inputStyle={styles.minuteInput}
          onChangeText={onChange}
        />
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  scorer: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  leading: { width: AVATAR_SIZE },
  scorerName: { flex: 1 },
  minuteField: { width: 88 },
  minuteInput: { textAlign: 'center' },
}));
