import { getTeamName, TEAMS } from '@toli/domain';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Column,
  FieldError,
  FormTextField,
  ListCard,
  ListRow,
  Row,
} from '../../../components';
import { fontFamilies, spacing, typography } from '../../../theme';
import { OptionalHeader, TeamSection } from './OptionalSection';
import { ScoreTile } from './ScoreTile';

/** The field is too narrow for its error, which the caller shows under the whole row. */
function PointsField(fieldProps) {
  return (
    <FormTextField
      isLabelHidden
      inputMode="numeric"
      placeholder="0"
      selectTextOnFocus
      error={undefined}
      {...fieldProps}
    />
  );
}

/** The fields of useTotalsForm: each team's final score, then each player's optional points. */
export function TotalsFields({ control, teams, playerIds, roster }) {
  const { errors } = useFormState({ control });

  const renderPlayerRow = (team, player, index) => (
    <Column key={player.id}>
      <ListRow
        leading={<Avatar player={player} />}
        title={player.name}
        minHeight={64}
        control={
          <PointsField
            control={control}
            name={`${team}.playerTotals.${index}.points`}
            label={`${player.name}’s points`}
            style={styles.playerField}
            inputStyle={styles.playerInput}
          />
        }
      />
      <FieldError message={errors[team]?.playerTotals?.[index]?.points?.message} />
    </Column>
  );

  return (
    <>
      <Row>
        {TEAMS.map((team) => (
          <ScoreTile key={team} team={team} teamName={getTeamName(teams, team)}>
            <PointsField
              control={control}
              name={`${team}.points`}
              label={`${getTeamName(teams, team)} score`}
              style={styles.scoreField}
              inputStyle={styles.scoreInput}
            />
          </ScoreTile>
        ))}
      </Row>
      <FieldError message={errors.A?.points?.message ?? errors.B?.points?.message} />
      <OptionalHeader title="Points by player" />
      {TEAMS.map((team) => (
        <TeamSection key={team} team={team} teamName={getTeamName(teams, team)}>
          <ListCard>
            {playerIds[team].map((id, index) => renderPlayerRow(team, roster.getPlayer(id), index))}
          </ListCard>
        </TeamSection>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  scoreField: { marginHorizontal: spacing.xs },
  scoreInput: {
    minHeight: 72,
    textAlign: 'center',
    fontFamily: fontFamilies[700],
    fontSize: typography.display.fontSize,
  },
  playerField: { width: 72 },
  playerInput: { textAlign: 'center' },
});
