import type { ServerAddress } from './server-address';

export const serverAddress: ServerAddress = {
  changeable: false,
  get: async () => window.location.origin,
  current: () => window.location.origin,
  change: () => Promise.reject(new Error('A browser talks only to the server that served the page.')),
};
