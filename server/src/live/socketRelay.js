// Each message between processes costs a NOTIFY, and a write issues up to four commands.
const BATCH_INTERVAL_MS = 10;

/**
 * @typedef {object} SocketCommand
 * @property {string[]} rooms
 * @property {string[]} [excludedRooms]
 * @property {'emit' | 'socketsJoin' | 'socketsLeave'} method A method of socket.io's rooms.
 * @property {any[]} args
 */

/**
 * Returns a function that runs a SocketCommand on this process's sockets at once, and on the other
 * processes' sockets within BATCH_INTERVAL_MS.
 */
export function createSocketRelay(io) {
  const pendingCommands = [];

  function runLocalCommand({ rooms, excludedRooms = [], method, args }) {
    const sockets = io.local.to(rooms).except(excludedRooms);
    sockets[method](...args);
  }

  function sendPendingCommands() {
    io.serverSideEmit('commands', pendingCommands.splice(0));
  }

  io.on('commands', (commands) => commands.forEach(runLocalCommand));

  return function runSocketCommand(command) {
    runLocalCommand(command);
    if (pendingCommands.length === 0) setTimeout(sendPendingCommands, BATCH_INTERVAL_MS);
    pendingCommands.push(command);
  };
}
