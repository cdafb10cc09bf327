import { topicsChanged } from './revisionsSlice';
import { syncRequested } from './syncStatusSlice';

// The announcement of this phone's own write precedes the response that carries the same version.
const ANNOUNCEMENT_DELAY_MS = 50;
const HANDSHAKE_RETRY_DELAY_MS = 5000;

function applyAnnouncement({ entity, id, seq }) {
  return (dispatch, getState) => {
    const isStored = getState().documents[entity]?.[id]?.version >= seq;
    dispatch(topicsChanged(id && !isStored ? [entity, `${entity}:${id}`] : [entity]));
  };
}

/** Turns the announcements on `socket` into topic changes. Returns a function that closes it. */
export function watchLiveUpdates({ dispatch }, socket) {
  let wasInterrupted = false;
  let handshakeTimer = null;

  function handleInterruption() {
    wasInterrupted = true;
    // socket.io reconnects by itself, except after the server refuses or closes the connection.
    if (!socket.active) {
      handshakeTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
    }
  }

  socket.on('changed', (announcement) => {
    setTimeout(() => dispatch(applyAnnouncement(announcement)), ANNOUNCEMENT_DELAY_MS);
  });
  socket.on('connect', () => {
    // A live screen watches `connection`, because no change is announced before the first one.
    dispatch(wasInterrupted ? syncRequested() : topicsChanged(['connection']));
  });
  socket.on('connect_error', handleInterruption);
  socket.on('disconnect', handleInterruption);

  return function closeSocket() {
    socket.disconnect();
    clearTimeout(handshakeTimer);
  };
}
