import { ListCard, ListRow, OptionSheet, SwitchRow, Text, useSheet } from '../../../components';

const FINAL_SET_OPTIONS = [
  { value: 'tiebreak', title: 'Normal set', caption: 'With a tiebreak, like the others' },
  { value: 'advantage', title: 'Advantage set', caption: 'No tiebreak: win by 2 games' },
  { value: 'match_tiebreak', title: 'Tiebreak to 10', caption: 'Played instead of a full set' },
];

export function TennisRuleFields({ rules, onChange }) {
  const { openSheet } = useSheet();
  const finalSetOption = FINAL_SET_OPTIONS.find((option) => option.value === rules.finalSet);

  function openFinalSetSheet() {
    openSheet(
      <OptionSheet
        title="Deciding set"
        options={FINAL_SET_OPTIONS}
        value={rules.finalSet}
        onSelect={(finalSet) => onChange({ ...rules, finalSet })}
      />,
    );
  }

  return (
    <ListCard>
      <SwitchRow
        title="Advantage at deuce"
        caption={rules.hasAdvantage ? 'Win a game by 2 points' : 'The next point wins the game'}
        value={rules.hasAdvantage}
        onChange={(hasAdvantage) => onChange({ ...rules, hasAdvantage })}
      />
      {rules.setsToWin > 1 && (
        <ListRow
          title="Deciding set"
          trailing={<Text color="textSubtle">{finalSetOption.title}</Text>}
          hasChevron
          onPress={openFinalSetSheet}
        />
      )}
    </ListCard>
  );
}
