import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import { canWriteEvents, getMatchOutcome, listUndoEventIds } from '@toli/domain';
import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useErrorToast, useToast } from '../../components';
import { selectGamesById } from '../../sync/documentSelectors';
import { useGroup } from '../groups/useGroup';
import { useRoster } from '../groups/useRoster';
import { createSnapshotSelector, selectMatch } from './matchSelectors';
import { enqueueEvents } from './matchThunks';
import { useWriter } from './useWriter';

const CARD_REMOVED_TOAST = {
  icon: 'image-off-outline',
  message: 'The old card is down. Post a new one.',
};

/** Each action reads the store when it is called, so a double tap or a closing sheet gets the next seq. */
function useMatchActions({ gameId, matchId, selectSnapshot, writer }) {
  const store = useStore();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  return useMemo(() => {
    function recordEvents(entries) {
      const match = selectMatch(store.getState(), gameId, matchId);
      const snapshot = selectSnapshot(store.getState());
      const result = match
        ? store.dispatch(enqueueEvents({ gameId, match, snapshot, writer }, entries))
        : { events: [], violation: 'This match was deleted.' };
      if (result.violation) showErrorToast(result.violation);
      else if (match.post?.card) showToast(CARD_REMOVED_TOAST);
      return result;
    }

    function amendEvent(eventId, replacement) {
      return recordEvents([{ type: 'amend', payload: { eventId, replacement } }]);
    }

    function voidEvents(eventIds) {
      return recordEvents(eventIds.length > 0 ? [{ type: 'void', payload: { eventIds } }] : []);
    }

    function undoLastEvent() {
      const snapshot = selectSnapshot(store.getState());
      return voidEvents(snapshot ? listUndoEventIds(snapshot.state.sport, snapshot.events) : []);
    }

    return { recordEvents, amendEvent, voidEvents, undoLastEvent };
  }, [gameId, matchId, selectSnapshot, showErrorToast, showToast, store, writer]);
}

/** The response to a tap changes only `version`, which no match screen shows. */
function hasSameContent(previous, next) {
  if (!previous || !next) return previous === next;
  return copyWithStructuralSharing(previous, { ...next, version: previous.version }) === previous;
}

/**
 * Returns a cached match with its state, the user's permissions and the actions that score it, or
 * undefined until it has loaded. It sends no request.
 *
 * - `canCorrect`: this phone may add events, during the match or after it.
 * - `canScore`: it may, and the match is live.
 */
export function useMatchSession(gameId, matchId) {
  const game = useSelector((state) => selectGamesById(state)[gameId], hasSameContent);
  const group = useGroup(game?.groupId);
  const roster = useRoster(game?.groupId);
  const writer = useWriter(roster);
  const match = game?.matches.find(({ id }) => id === matchId);
  const selectSnapshot = useMemo(() => createSnapshotSelector(gameId, matchId), [gameId, matchId]);
  const snapshot = useSelector(selectSnapshot);
  const actions = useMatchActions({ gameId, matchId, selectSnapshot, writer });

  if (!group || !match) return undefined;
  const { log, events, state } = snapshot;
  const isLogComplete = log.length >= match.lastSeq;
  if (log.length === 0 && !isLogComplete) return undefined;

  const outcome = getMatchOutcome(state);
  const canCorrect = isLogComplete && canWriteEvents(match, writer);
  return {
    game,
    group,
    roster,
    writer,
    match,
    events,
    state,
    outcome,
    canCorrect,
    canScore: canCorrect && !outcome,
    canUndo: canCorrect && match.enteredLive && listUndoEventIds(match.sport, events).length > 0,
    ...actions,
  };
}
