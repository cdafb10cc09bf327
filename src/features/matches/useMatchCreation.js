import { useNavigation } from '@react-navigation/native';
import { convertPlayersToSides, listAttendeeIds, listPlayingIds } from '@toli/domain';
import { useEffect, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useErrorToast } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { enqueueWrite } from '../../sync/enqueueWrite';
import { useGameWrite } from '../games/useGameWrite';
import { selectMatch } from './matchSelectors';
import { enqueueMatch } from './matchThunks';
import { useWriter } from './useWriter';

/**
 * Returns `createMatch({ rulesJson, events })` and `isCreated`. The new match's scorer then replaces
 * the screen, or its scorecard if `isLive` is false. The optional `playerOfMatch` is saved with it.
 */
export function useMatchCreation({ game, roster, lineup, isLive }) {
  const gameId = game.id;
  const navigation = useNavigation();
  const store = useStore();
  const showErrorToast = useErrorToast();
  const enqueueGameWrite = useGameWrite(game);
  const writer = useWriter(roster);
  const [matchId] = useState(useServices().generateId);
  const selectIsCreated = (state) => Boolean(selectMatch(state, gameId, matchId));
  const isCreated = useSelector(selectIsCreated);
  const [pickedPlayer, setPlayerOfMatch] = useState(null);
  const isPickInLineup = lineup.players.some((player) => player.membershipId === pickedPlayer?.id);
  const playerOfMatch = isPickInLineup ? pickedPlayer : null;

  // In an effect, so that the form's discard guard is already off.
  useEffect(() => {
    if (isCreated) navigation.replace(isLive ? 'Scorer' : 'Scorecard', { gameId, matchId });
  }, [gameId, isCreated, isLive, matchId, navigation]);

  function savePlayerOfMatch({ id: membershipId, name: playerName }) {
    store.dispatch(enqueueWrite('setPlayerOfMatch', { gameId, matchId, membershipId, playerName }));
  }

  function markPlayersPresent() {
    const attendeeIds = listPlayingIds(convertPlayersToSides(lineup.players));
    enqueueGameWrite('saveAttendance', { attendeeIds });
  }

  function createMatch({ rulesJson = {}, events = [] }) {
    // A double tap calls this twice before the next render.
    if (selectIsCreated(store.getState())) return;
    const fields = { ...lineup, id: matchId, sport: game.sport, rulesJson, enteredLive: isLive };
    const { violation } = store.dispatch(enqueueMatch({ gameId, fields, writer }, events));
    if (violation) {
      showErrorToast(violation);
      return;
    }
    // The last game's teams can play in a game without replies, which would have no payers.
    if (listAttendeeIds(game).length === 0) markPlayersPresent();
    if (playerOfMatch) savePlayerOfMatch(playerOfMatch);
  }

  return { createMatch, isCreated, playerOfMatch, setPlayerOfMatch };
}
