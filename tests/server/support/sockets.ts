import { io } from 'socket.io-client';
import { atEnd } from './storage';

export const next = (socket, event) =>
  new Promise((resolve) => socket.once(event, (...args) => resolve(args)));

/** Connects as a device does. `heard` collects every event with its arguments. */
export async function listenAs({ url, token }) {
  const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false, forceNew: true });
  atEnd(() => socket.close());
  const heard = [];
  socket.onAny((...event) => heard.push(event));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return Object.assign(socket, { heard });
}
