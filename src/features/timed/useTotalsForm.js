import { yupResolver } from '@hookform/resolvers/yup';
import { buildTotals, findTotalsViolation, getTeamName, sumField, TEAMS } from '@toli/domain';
import { useForm } from 'react-hook-form';
import { array, object } from 'yup';
import { pointsField } from './timedFields';

const teamSchema = object({
  points: pointsField,
  playerTotals: array(object({ points: pointsField })),
});
const resolver = yupResolver(object({ A: teamSchema, B: teamSchema }));

function buildTeamDefaults(team, playerIds, totals) {
  const teamTotals = totals.filter((total) => total.team === team);
  const findPoints = (scorerId) => teamTotals.find((total) => total.scorerId === scorerId)?.points;
  return {
    points: String(sumField(teamTotals, 'points') || ''),
    playerTotals: playerIds[team].map((scorerId) => ({
      scorerId,
      points: String(findPoints(scorerId) ?? ''),
    })),
  };
}

/**
 * The form behind TotalsFields. `teams` is a match or a lineup, and `playerIds` is `{ A, B }`.
 * `onSave` receives the `totals` of a `result_entered` event.
 */
export function useTotalsForm({ teams, playerIds, totals = [], onSave }) {
  const { control, formState, handleSubmit, setError } = useForm({
    resolver,
    defaultValues: {
      A: buildTeamDefaults('A', playerIds, totals),
      B: buildTeamDefaults('B', playerIds, totals),
    },
  });

  const submitForm = handleSubmit((values) => {
    const violation = TEAMS.map((team) =>
      findTotalsViolation({ teamName: getTeamName(teams, team), ...values[team] }),
    ).find(Boolean);
    if (violation) setError('root', { message: violation });
    else onSave(TEAMS.flatMap((team) => buildTotals({ team, ...values[team] })));
  });

  return { control, error: formState.errors.root?.message, isDirty: formState.isDirty, submitForm };
}
