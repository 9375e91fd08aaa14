import type * as Phone from './picked-bytes';

export const readPickedFile: typeof Phone.readPickedFile = ({ file }) => ({
  size: file!.size,
  read: async () => new Uint8Array(await file!.arrayBuffer()),
});
