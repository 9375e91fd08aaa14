import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** The size comes from the copy in the cache, since not every Android file provider states one. */
export function readPickedFile({ uri }: DocumentPickerAsset) {
  const file = new File(uri);
  return { size: file.size, read: () => file.bytes() };
}
