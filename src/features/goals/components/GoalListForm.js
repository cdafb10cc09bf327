import { yupResolver } from '@hookform/resolvers/yup';
import {
  buildScorePayload,
  convertPlayersToSides,
  findShootoutScoreViolation,
  getScorerTeam,
  getTeamName,
  sumScore,
  TEAMS,
} from '@toli/domain';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { array, object } from 'yup';
import { Row, SectionHeader, Text } from '../../../components';
import { ResultFrame } from '../../matches/components/ResultFrame';
import { OptionalHeader, TeamSection } from '../../timed/components/OptionalSection';
import { clockField } from '../../timed/timedFields';
import { formatSaveLabel } from '../../timed/timedText';
import { GoalCountTile } from './GoalCountTile';
import { GoalRow } from './GoalRow';
import { ShootoutScoreField } from './ShootoutScoreField';

const BLANK_GOAL = { credit: { kind: 'goal' }, clock: '' };

const goalsSchema = array(object({ clock: clockField }));
const resolver = yupResolver(object({ A: goalsSchema, B: goalsSchema }));

function buildGoalEvent(creditedTeam, { credit, clock }) {
  const team = getScorerTeam(creditedTeam, credit.kind);
  return { type: 'score', payload: buildScorePayload({ ...credit, team, clock }) };
}

/** Enter result, with a row for each goal. Every goal is an event, so it can be edited later. */
export function GoalListForm({ setup }) {
  const { lineup, roster } = setup;
  const playerIds = convertPlayersToSides(lineup.players);
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: { A: [], B: [] },
  });
  const goals = {
    A: useFieldArray({ control, name: 'A' }),
    B: useFieldArray({ control, name: 'B' }),
  };
  const [shootoutValue, setShootoutValue] = useState(null);
  const score = { A: goals.A.fields.length, B: goals.B.fields.length };
  const isLevel = score.A === score.B;
  const shootoutScore = isLevel && shootoutValue ? shootoutValue : undefined;
  const violation = findShootoutScoreViolation(shootoutScore);

  const submitForm = handleSubmit((values) => {
    if (violation) return;
    const goalEvents = TEAMS.flatMap((team) =>
      values[team].map((goal) => buildGoalEvent(team, goal)),
    );
    setup.createMatch({
      rulesJson: setup.initialRules,
      events: [...goalEvents, { type: 'result_entered', payload: { shootoutScore } }],
    });
  });

  function renderGoalRows(team) {
    const teamName = getTeamName(lineup, team);
    return (
      <TeamSection key={team} team={team} teamName={teamName} title={`${teamName} goals`}>
        {goals[team].fields.map((goal, index) => (
          <GoalRow
            key={goal.id}
            control={control}
            name={`${team}.${index}`}
            label={`${teamName} goal ${index + 1}`}
            players={playerIds[team].map(roster.getPlayer)}
          />
        ))}
      </TeamSection>
    );
  }

  return (
    <ResultFrame
      setup={setup}
      submitLabel={shootoutScore ? 'Save with the shoot-out' : formatSaveLabel(lineup, score)}
      error={formState.isSubmitted && violation}
      isDirty={formState.isDirty || Boolean(shootoutScore)}
      onSubmit={submitForm}
    >
      <SectionHeader title="Final score" />
      <Row>
        {TEAMS.map((team) => (
          <GoalCountTile
            key={team}
            team={team}
            teamName={getTeamName(lineup, team)}
            goalCount={score[team]}
            onAdd={() => goals[team].append(BLANK_GOAL, { shouldFocus: false })}
            onRemove={() => goals[team].remove(score[team] - 1)}
          />
        ))}
      </Row>
      <OptionalHeader title="Scorers and minutes" />
      {sumScore(score) === 0 && (
        <Text color="textSubtle">The score is enough. Each goal adds a row here.</Text>
      )}
      {TEAMS.filter((team) => score[team] > 0).map(renderGoalRows)}
      {isLevel && (
        <ShootoutScoreField teams={lineup} value={shootoutValue} onChange={setShootoutValue} />
      )}
    </ResultFrame>
  );
}
