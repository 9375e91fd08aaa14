import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

// One object for every call: different overrides would make the library load the decoder again.
const overrides = { locateFile: () => decoderUrl };

/** expo-camera would fetch the decoder from a CDN. This copy is served with the app and works offline. */
export async function loadBarcodeDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides });
}
