import { useController } from 'react-hook-form';
import { Icon, ListRow, OptionSheet, Stepper, useSheet } from '../../../components';

const MIN_PLAYER_CAP = 2;
const MAX_PLAYER_CAP = 150;

const OPTIONS = [
  { value: null, title: 'No limit' },
  ...[4, 6, 10, 12, 14, 16, 22].map((value) => ({ value, title: `${value} players` })),
];

/** The form's `playerCap`. The row offers common caps, and the stepper adjusts one. */
export function PlayerCapRow({ control }) {
  const { openSheet } = useSheet();
  const {
    field: { value: playerCap, onChange },
  } = useController({ control, name: 'playerCap' });
  const hasCap = playerCap !== null;

  function openOptions() {
    openSheet(
      <OptionSheet
        title="Player cap"
        caption="Later replies join a waitlist"
        options={OPTIONS}
        value={playerCap}
        onSelect={onChange}
      />,
    );
  }

  return (
    <ListRow
      icon="account-multiple-outline"
      title="Player cap"
      caption={hasCap ? `First ${playerCap} to reply` : 'No limit'}
      trailing={!hasCap && <Icon name="chevron-down" size={22} color="textSubtle" />}
      control={
        hasCap && (
          <Stepper
            label="player cap"
            value={playerCap}
            min={MIN_PLAYER_CAP - 1}
            max={MAX_PLAYER_CAP}
            onChange={(count) => onChange(count < MIN_PLAYER_CAP ? null : count)}
          />
        )
      }
      onPress={openOptions}
    />
  );
}
