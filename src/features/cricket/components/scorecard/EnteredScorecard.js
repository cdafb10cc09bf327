import { formatCount, getTeamName } from '@toli/domain';
import { Avatar, Button, ListCard, ListRow, Text } from '../../../../components';
import { FinalScoreCard } from '../../../matches/components/FinalScoreCard';
import { ScorecardFrame } from '../../../matches/components/ScorecardFrame';
import { EditResultSheet } from '../sheets/EditResultSheet';

function formatPerformance({ runs, wickets }) {
  const runsText = formatCount(runs, 'run');
  const wicketsText = formatCount(wickets, 'wicket');
  if (wickets === 0) return runsText;
  return runs === 0 ? wicketsText : `${runsText}\n${wicketsText}`;
}

export function EnteredScorecard({ session }) {
  const { match, state, roster, canCorrect } = session;
  const { performances } = state.enteredResult;

  return (
    <ScorecardFrame session={session}>
      <FinalScoreCard session={session} />
      {performances.length > 0 && (
        <ListCard>
          {performances.map((row) => (
            <ListRow
              key={`${row.team}-${row.playerId}`}
              leading={<Avatar player={roster.getPlayer(row.playerId)} />}
              title={roster.getPlayer(row.playerId).name}
              caption={getTeamName(match, row.team)}
              trailing={
                <Text variant="bodyStrong" align="right">
                  {formatPerformance(row)}
                </Text>
              }
            />
          ))}
        </ListCard>
      )}
      {canCorrect && (
        <Button
          label="Edit result"
          icon="pencil-outline"
          variant="secondary"
          onPress={() => session.openSheet(EditResultSheet)}
        />
      )}
    </ScorecardFrame>
  );
}
