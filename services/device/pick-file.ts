import { getDocumentAsync } from 'expo-document-picker';
import { readPickedFile } from './picked-bytes';

export interface PickedFile {
  name: string;
  /** In bytes, so that a file that is too large can be refused before it is read. */
  size: number;
  read(): Promise<Uint8Array>;
}

/**
 * Lets the user choose a file; undefined if they back out. Every type is offered, since systems disagree
 * on the type of a CSV file and would grey out good ones.
 */
export async function pickFile(): Promise<PickedFile | undefined> {
  const asset = (await getDocumentAsync({ copyToCacheDirectory: true, base64: false })).assets?.[0];
  return asset && { name: asset.name, ...readPickedFile(asset) };
}
