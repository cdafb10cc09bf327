import { getSetName, getTeamName, TEAMS } from '@toli/domain';
import { StyleSheet } from 'react-native';
import { Card, Column, FieldLabel, Row, TeamBadge, Text, TextField } from '../../../components';
import { fontFamilies, typography } from '../../../theme';

/** A pair of inputs for each of `rows`, from useSetScoreTexts. `lineup` has the team names. */
export function SetScoreFields({ format, lineup, rows, onChangeText }) {
  const isSingleSet = rows.length === 1;
  return (
    <Card gap="md">
      <Row>
        {TEAMS.map((team) => (
          <Row key={team} isFlexible justify="center">
            <TeamBadge team={team} name={getTeamName(lineup, team)} />
            <Text variant="bodyStrong" numberOfLines={2} style={styles.teamName}>
              {getTeamName(lineup, team)}
            </Text>
          </Row>
        ))}
      </Row>
      {rows.map((row, setIndex) => (
        <Column key={setIndex} gap="xs">
          {!isSingleSet && <FieldLabel>{getSetName(format, setIndex)}</FieldLabel>}
          <Row>
            {TEAMS.map((team) => (
              <TextField
                key={team}
                label={`${getSetName(format, setIndex)}, ${getTeamName(lineup, team)}`}
                isLabelHidden
                inputMode="numeric"
                placeholder="–"
                selectTextOnFocus
                maxFontSizeMultiplier={typography.scoreLg.maxScale}
                value={row[team]}
                style={styles.field}
                inputStyle={[styles.input, isSingleSet && styles.largeInput]}
                onChangeText={(text) => onChangeText(setIndex, team, text)}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  teamName: { flexShrink: 1 },
  field: { flex: 1 },
  input: {
    textAlign: 'center',
    fontFamily: fontFamilies[700],
    fontSize: typography.heading.fontSize,
  },
  largeInput: { minHeight: 100, fontSize: typography.scoreLg.fontSize },
});
