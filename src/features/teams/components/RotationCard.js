import { convertPlayersToSides, isRacketSport, listPlayingIds, rotateSides } from '@toli/domain';
import { Button, ListCard, ListRow } from '../../../components';
import { formatNameList } from '../../../utils/names';
import { listAvailableIds, listSidesHistory } from '../initialLineup';
import { replaceLineupSides } from '../lineupSides';
import { getRacketFormat } from '../racketFormats';

/** Rotates the players from a match's setup. It shows once a game of a racket sport has a match. */
export function RotationCard({ game, sport, roster, lineup, onChange }) {
  const history = listSidesHistory(game, sport);
  const playingIds = listPlayingIds(convertPlayersToSides(lineup.players));
  const availableIds = listAvailableIds({ game, sport, roster, playingIds });
  const { value: sideSize, rotateLabel } = getRacketFormat(playingIds.length);
  const canRotate = availableIds.length > 2 && availableIds.length >= 2 * sideSize;
  if (!isRacketSport(sport) || history.length === 0 || !canRotate) return null;

  const restingNames = availableIds
    .filter((id) => !playingIds.includes(id))
    .map((id) => roster.getPlayer(id).shortName);

  function rotatePlayers() {
    const sides = rotateSides({ availableIds, history, sideSize });
    onChange(replaceLineupSides(lineup, sides, { sport, roster }));
  }

  return (
    <ListCard>
      <ListRow
        title={`Match ${history.length + 1}`}
        caption={
          restingNames.length > 0 ? `Resting: ${formatNameList(restingNames)}` : 'Everyone plays'
        }
        minHeight={68}
        control={
          <Button
            label={rotateLabel}
            icon="autorenew"
            variant="inverse"
            isSmall
            onPress={rotatePlayers}
          />
        }
      />
    </ListCard>
  );
}
