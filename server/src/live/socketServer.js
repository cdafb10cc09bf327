import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createContext } from '../context.js';
import { authenticateToken } from '../features/auth/authService.js';
import { listUserGroupIds } from '../features/groups/groupsQueries.js';
import { getGroupRoom, getUserRoom } from './announcements.js';

async function listRooms(context, token) {
  const user = await authenticateToken(context, String(token));
  const groupIds = await listUserGroupIds(context.database, user.id);
  return [getUserRoom(user.id), ...groupIds.map(getGroupRoom)];
}

/** Returns a socket.io server that puts each signed-in client in the rooms of its user and groups. */
export function createSocketServer(dependencies) {
  const { pool, logger } = dependencies;
  // Without the polling transport, a load balancer needs no sticky sessions.
  const io = new Server({ transports: ['websocket'], serveClient: false, maxHttpBufferSize: 4096 });
  io.adapter(
    createAdapter(pool, {
      errorHandler: (error) => logger.warn({ reason: error.message }, 'socket fan-out failed'),
    }),
  );
  io.use(async (socket, next) => {
    try {
      socket.data.rooms = await listRooms(createContext(dependencies), socket.handshake.auth.token);
      next();
    } catch (error) {
      next(error);
    }
  });
  io.on('connection', (socket) => socket.join(socket.data.rooms));
  return io;
}
