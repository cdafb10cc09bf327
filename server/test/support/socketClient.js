import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** Connects as `account` until the test ends. Returns `socketId` and the received `announcements`. */
export async function connectSocket(server, { token }) {
  const socket = io(server.url, { auth: { token }, transports: ['websocket'], forceNew: true });
  onTestFinished(() => socket.disconnect());
  const announcements = [];
  socket.on('changed', (announcement) => announcements.push(announcement));
  await new Promise((resolve) => socket.once('connect', resolve));
  return { announcements, socketId: socket.id };
}
