import { findSidesViolation, getOpponent, isRacketSport, listAttendeeIds } from '@toli/domain';
import {
  AppBar,
  AppBarButton,
  Button,
  FieldError,
  Screen,
  ScreenFooter,
  Text,
} from '../../../components';
import { useLineupEditor } from '../useLineupEditor';
import { useLineupSheets } from '../useLineupSheets';
import { EmptyLineup } from './EmptyLineup';
import { RotationControls } from './RotationControls';
import { SittingOutCard } from './SittingOutCard';
import { TeamActions } from './TeamActions';
import { TeamColumns } from './TeamColumns';

function formatHeadcount({ availableIds, playingIds, sittingOutIds }) {
  const counts = [`${availableIds.length} here`, `${playingIds.length} playing`];
  if (sittingOutIds.length > 0) counts.push(`${sittingOutIds.length} sitting out`);
  return counts.join(' · ');
}

/**
 * The screen that edits `lineup`, `{ teamA, teamB, players: [{ membershipId, team }] }`.
 * `defaults` has the group's `lastLineup` and `recordsById` for `sport`.
 */
export function TeamPicker({ game, sport, lineup, defaults, onChange, onDone }) {
  const editor = useLineupEditor({ game, sport, lineup, defaults, onChange });
  const sheets = useLineupSheets({ game, sport, lineup, editor });
  const { roster, sides, sittingOutIds } = editor;
  const violation = findSidesViolation(sides, sport);
  const attendeeIds = listAttendeeIds(game);

  function handleSittingOutPress(player) {
    if (editor.isFull) sheets.openSubstitutionMenu(player);
    else editor.addPlayer(player.id);
  }

  if (editor.availableIds.length === 0) {
    return (
      <EmptyLineup
        sport={sport}
        hasLastLineup={Boolean(defaults.lastLineup)}
        onAddPlayers={sheets.openRosterSheet}
        onRestore={editor.restoreTeams}
      />
    );
  }

  return (
    <Screen
      header={
        <AppBar title="Pick teams" subtitle={formatHeadcount(editor)}>
          <AppBarButton
            icon="account-plus-outline"
            label="Add players"
            onPress={sheets.openRosterSheet}
          />
        </AppBar>
      }
    >
      <TeamColumns
        lineup={lineup}
        getPlayer={roster.getPlayer}
        header={
          <>
            {isRacketSport(sport) && (
              <RotationControls
                playingCount={editor.playingIds.length}
                availableCount={editor.availableIds.length}
                onRotate={editor.rotateTeams}
              />
            )}
            <TeamActions
              defaults={defaults}
              onBalance={editor.balanceTeams}
              onShuffle={editor.shuffleTeams}
              onRestore={editor.restoreTeams}
            />
          </>
        }
        footer={
          <>
            {sittingOutIds.length > 0 && (
              <SittingOutCard
                players={sittingOutIds.map(roster.getPlayer)}
                isCostShared={
                  game.totalCostPaise > 0 && sittingOutIds.every((id) => attendeeIds.includes(id))
                }
                onSelect={handleSittingOutPress}
              />
            )}
            <Text variant="caption" color="textSubtle" align="center">
              {'Tap a player to switch sides.\n'}
              {isRacketSport(sport)
                ? 'Hold to sit them out.'
                : 'Hold to sit them out or put them on both sides.'}
            </Text>
          </>
        }
        onRename={sheets.openNameSheet}
        onSwitchSide={(player, team) => editor.movePlayer(player.id, [getOpponent(team)])}
        onOpenMenu={sheets.openPlayerMenu}
      />
      <ScreenFooter>
        <FieldError message={violation} />
        <Button label="Use these teams" isDisabled={Boolean(violation)} onPress={onDone} />
      </ScreenFooter>
    </Screen>
  );
}
