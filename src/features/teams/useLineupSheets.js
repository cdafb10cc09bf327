import { getOpponent, getTeamName, isOnBothSides, isRacketSport, TEAMS } from '@toli/domain';
import { Avatar, MenuSheet, useSheet } from '../../components';
import { useStableCallback } from '../../utils/useStableCallback';
import { AddPlayersSheet } from './components/AddPlayersSheet';
import { TeamNameSheet } from './components/TeamNameSheet';

/** Returns the functions that open the team picker's sheets. `editor` is from useLineupEditor. */
export function useLineupSheets({ game, sport, lineup, editor }) {
  const { openSheet } = useSheet();
  // A guest who is created in the roster sheet is missing from the editor that opened the sheet.
  const addArrivals = useStableCallback(editor.addArrivals);

  function openPlayerMenu(player) {
    const isShared = isOnBothSides(editor.sides, player.id);
    const buildItem = (icon, title, teams) => ({
      icon,
      title,
      onPress: () => editor.movePlayer(player.id, teams),
    });
    const otherTeams = TEAMS.filter((team) => isShared || !editor.sides[team].includes(player.id));
    const items = [
      ...otherTeams.map((team) =>
        buildItem(
          team === 'A' ? 'arrow-left' : 'arrow-right',
          `Move to ${getTeamName(lineup, team)}`,
          [team],
        ),
      ),
      !isShared &&
        !isRacketSport(sport) &&
        buildItem('swap-horizontal', 'Play for both sides', TEAMS),
      buildItem('seat-outline', 'Sit out', []),
    ];
    openSheet(
      <MenuSheet
        leading={<Avatar player={player} size={44} />}
        title={player.name}
        items={items}
      />,
    );
  }

  function openSubstitutionMenu(incomingPlayer) {
    const items = editor.playingIds.map(editor.roster.getPlayer).map((player) => ({
      leading: <Avatar player={player} />,
      title: player.name,
      onPress: () => editor.replacePlayer(player.id, incomingPlayer.id),
    }));
    openSheet(
      <MenuSheet
        title={`${incomingPlayer.shortName} comes in`}
        caption="Who sits out?"
        items={items}
      />,
    );
  }

  function openNameSheet(team) {
    openSheet(
      <TeamNameSheet
        name={getTeamName(lineup, team)}
        opponentName={getTeamName(lineup, getOpponent(team))}
        onSave={(name) => editor.renameTeam(team, name)}
      />,
    );
  }

  function openRosterSheet() {
    openSheet(
      <AddPlayersSheet
        groupId={game.groupId}
        excludedIds={editor.availableIds}
        onAdd={addArrivals}
      />,
    );
  }

  return { openPlayerMenu, openSubstitutionMenu, openNameSheet, openRosterSheet };
}
