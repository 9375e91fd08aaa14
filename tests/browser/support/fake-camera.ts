import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

prepareZXingModule({
  overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/writer/zxing_writer.wasm')) },
});

/**
 * Gives the open page a camera whose picture the test controls, until the next reload. Only the lens is
 * fake: the app's own decoder reads the picture.
 */
export async function plugInCamera(page: Page) {
  const canvas = await page.evaluateHandle(() => {
    const picture = Object.assign(document.createElement('canvas'), { width: 640, height: 480, code: null });
    const pen = picture.getContext('2d');
    pen.imageSmoothingEnabled = false;
    // A stream gets a frame only when the canvas is drawn on.
    setInterval(() => {
      pen.fillStyle = '#fff';
      pen.fillRect(0, 0, 640, 480);
      if (picture.code) pen.drawImage(picture.code, 20, 120, 600, 240);
    }, 100);
    navigator.mediaDevices.getUserMedia = async () => picture.captureStream();
    return picture;
  });
  return {
    /** Holds a barcode in front of the camera. Formats are ZXing's: EAN13, UPCA, Code128. */
    async show(code: string, format = 'EAN13') {
      const { image, error } = await writeBarcode(code, { format });
      if (error) throw new Error(error);
      await canvas.evaluate(
        async (picture, png) => {
          picture.code = await createImageBitmap(new Blob([new Uint8Array(png)]));
        },
        [...new Uint8Array(await image.arrayBuffer())],
      );
    },
    takeAway: () => canvas.evaluate((picture) => void (picture.code = null)),
  };
}
