import { documentsRemoved } from './documentsSlice';

function listChildIds(documentsById, parentField, parentIds) {
  return Object.values(documentsById)
    .filter((child) => parentIds.includes(child[parentField]))
    .map((child) => child.id);
}

/** A thunk that removes games from this phone, with their match logs. */
export function removeGames(gameIds) {
  return (dispatch, getState) => {
    const matchIds = listChildIds(getState().documents.matchLog, 'gameId', gameIds);
    dispatch(documentsRemoved({ kind: 'matchLog', ids: matchIds }));
    dispatch(documentsRemoved({ kind: 'game', ids: gameIds }));
  };
}

/** A thunk that removes groups from this phone, with their games. */
export function removeGroups(groupIds) {
  return (dispatch, getState) => {
    dispatch(removeGames(listChildIds(getState().documents.game, 'groupId', groupIds)));
    dispatch(documentsRemoved({ kind: 'group', ids: groupIds }));
  };
}

/** Returns the `onQueryStarted` of a query by id. It calls `removeByIds([id])` on status 404. */
export function removeWhenNotFound(removeByIds) {
  return (id, { dispatch, queryFulfilled }) =>
    queryFulfilled.catch(({ error }) => {
      if (error.code === 'not_found') dispatch(removeByIds([id]));
    });
}

/**
 * The `onQueryStarted` of a query whose `groupIds` lists all of the user's groups. It removes the
 * others, except any that was stored after the request was sent.
 */
export function removeUnlistedGroups(queryArgument, { dispatch, getState, queryFulfilled }) {
  const storedIds = Object.values(getState().documents.group)
    .filter((group) => !group.isExample)
    .map((group) => group.id);
  return queryFulfilled.then(
    ({ data }) => dispatch(removeGroups(storedIds.filter((id) => !data.groupIds.includes(id)))),
    // The query's own `error` reports a failure.
    () => {},
  );
}
