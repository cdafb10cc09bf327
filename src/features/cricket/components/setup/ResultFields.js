import {
  getMaxPlayersPerSide,
  getShortTeamName,
  getTeamName,
  MIN_PLAYERS_PER_SIDE,
  TEAMS,
} from '@toli/domain';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Card,
  FormTextField,
  Row,
  SectionHeader,
  SegmentedRow,
  StepperRow,
  TeamBadge,
  Text,
} from '../../../../components';
import { fontFamilies, typography } from '../../../../theme';
import { listTeamOptions } from '../../../matches/matchTeams';
import { PerformanceFields } from './PerformanceFields';

// A past match can have had players who are not in the lineup.
const FULL_SIDE_SIZE = 11;

const SCORE_FIELDS = [
  { name: 'runs', label: 'Runs', inputMode: 'numeric' },
  { name: 'wickets', label: 'Wickets', inputMode: 'numeric' },
  { name: 'legalBallCount', label: 'Overs', inputMode: 'decimal' },
];

function TeamScoreCard({ control, team, teamName }) {
  return (
    <Card gap="sm">
      <Row>
        <TeamBadge team={team} name={teamName} />
        <Text variant="subtitle" numberOfLines={1} style={styles.flexible}>
          {teamName}
        </Text>
      </Row>
      <Row align="flex-start">
        {SCORE_FIELDS.map(({ name, label, inputMode }) => (
          <FormTextField
            key={name}
            control={control}
            name={`scores.${team}.${name}`}
            label={label}
            aria-label={`${teamName} ${label.toLowerCase()}`}
            inputMode={inputMode}
            style={styles.flexible}
            inputStyle={styles.input}
          />
        ))}
      </Row>
    </Card>
  );
}

/** The fields of useResultForm. */
export function ResultFields({ control, lineup, getPlayer }) {
  const { field: battingFirst } = useController({ control, name: 'battingFirst' });
  const { field: playersPerSide } = useController({ control, name: 'playersPerSide' });
  return (
    <>
      <SectionHeader title="Final score" note="The runs are enough" />
      {TEAMS.map((team) => (
        <TeamScoreCard
          key={team}
          control={control}
          team={team}
          teamName={getTeamName(lineup, team)}
        />
      ))}
      <Card gap="sm">
        <SegmentedRow
          label="Batted first"
          options={listTeamOptions(lineup, getShortTeamName)}
          value={battingFirst.value}
          onChange={battingFirst.onChange}
        />
        <StepperRow
          title="Players a side"
          minHeight={0}
          value={playersPerSide.value}
          min={MIN_PLAYERS_PER_SIDE}
          max={Math.max(getMaxPlayersPerSide(lineup), FULL_SIDE_SIZE)}
          onChange={playersPerSide.onChange}
        />
      </Card>
      <PerformanceFields control={control} lineup={lineup} getPlayer={getPlayer} />
    </>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  input: { fontFamily: fontFamilies[700], fontSize: typography.heading.fontSize },
});
