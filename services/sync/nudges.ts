import { io } from 'socket.io-client';
import type { SyncSignals } from '../ports';

/** The socket carries no data. A reconnection counts as a nudge, since some may have been missed. */
export const socketNudges =
  (serverUrl: () => string): SyncSignals['onNudge'] =>
  (token, listener) => {
    const socket = io(serverUrl(), {
      transports: ['websocket'],
      auth: { token },
      reconnectionDelayMax: 30_000,
    });
    socket.on('changed', listener).on('connect', listener).on('disconnect', listener);
    return () => void socket.off().close();
  };
