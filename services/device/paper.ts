export type Paper = '58mm' | '80mm' | 'A4';

/** Something to print or to share as a PDF. */
export interface Printable {
  /** Names the PDF, without `.pdf`: `Receipt A-3-000125`. */
  name: string;
  /** What goes inside `<body>`, with its own `<style>` and users' text escaped. It sets no width or `@page`. */
  html: string;
  paper: Paper;
}

/** In millimetres. The head of a 58 mm printer covers 48 mm, that of an 80 mm printer 72 mm. */
export const PAPER_SIZES = {
  '58mm': { width: 58, height: 297, margin: 5, roll: true },
  '80mm': { width: 80, height: 297, margin: 4, roll: true },
  A4: { width: 210, height: 297, margin: 15, roll: false },
} satisfies Record<Paper, unknown>;

/**
 * The whole HTML page. A roll has padding in place of page margins, since browsers print their own
 * header and footer into a margin.
 */
export function printedPage({ html, paper }: Printable): string {
  const { width, height, margin, roll } = PAPER_SIZES[paper];
  return `<!doctype html><html><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
@page { size: ${width}mm ${height}mm; margin: ${roll ? 0 : margin}mm }
html { box-sizing: border-box; ${roll ? `max-width: ${width}mm; padding: ${margin}mm` : ''} }
body { margin: 0; color: #000; font-family: system-ui, sans-serif; overflow-wrap: anywhere }
</style></head><body>${html}</body></html>`;
}
