import { printAsync, type FilePrintOptions } from 'expo-print';
import { PAPER_SIZES, printedPage, type Printable } from './paper';

/**
 * `opened`: the system's print dialog took over; Android and browsers never say how that ended.
 * `not_printed`: there was no printer or print service, or the user backed out. Offer the PDF then.
 */
export type PrintOutcome = 'opened' | 'not_printed';

const points = (millimetres: number) => Math.round((millimetres * 72) / 25.4);

/** Android takes its margins from the page's CSS, and iOS only from these options. */
export function printOptions(printable: Printable): FilePrintOptions {
  const { width, height, margin, roll } = PAPER_SIZES[printable.paper];
  const edge = roll ? 0 : points(margin);
  return {
    html: printedPage(printable),
    width: points(width),
    height: points(height),
    margins: { top: edge, right: edge, bottom: edge, left: edge },
  };
}

export async function printDocument(printable: Printable): Promise<PrintOutcome> {
  try {
    await printAsync(printOptions(printable));
    return 'opened';
  } catch {
    return 'not_printed';
  }
}
