import { PAPER_SIZES, printedPage, type Paper } from './paper';
import type * as Phone from './print';

const PIXELS_PER_MM = 96 / 25.4;
/** PDF readers and printer drivers refuse pages much longer than this, so a longer receipt takes several. */
const LONGEST_PAGE_MM = 3000;

let lastFrame: HTMLIFrameElement | undefined;

/** CSS has no page of a fixed width and a free length, so the receipt is measured. */
function cutToLength(page: Document, paper: Paper) {
  const length = Math.ceil(page.documentElement.getBoundingClientRect().height / PIXELS_PER_MM) + 2;
  const { width } = PAPER_SIZES[paper];
  // A page wider than it is long would be turned sideways.
  const height = Math.min(Math.max(length, width + 1), LONGEST_PAGE_MM);
  const style = page.head.appendChild(page.createElement('style'));
  style.textContent = `@page { size: ${width}mm ${height}mm }`;
}

/** Prints from a frame of its own, since expo-print would print the whole app. No script runs in it. */
export const printDocument: typeof Phone.printDocument = async (printable) => {
  // Phone browsers return from print() while still reading the frame, so it stays until the next one.
  lastFrame?.remove();
  const frame = (lastFrame = document.createElement('iframe'));
  const { width, roll } = PAPER_SIZES[printable.paper];
  frame.title = printable.name;
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.style.cssText = `position: fixed; visibility: hidden; border: 0; width: ${width}mm; height: 0`;
  frame.srcdoc = printedPage(printable);
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  const page = frame.contentWindow!;
  if (roll) cutToLength(page.document, printable.paper);
  // Browsers name a saved PDF after the frame's title or the tab's.
  const tabTitle = document.title;
  document.title = page.document.title = printable.name;
  page.print();
  document.title = tabTitle;
  return 'opened';
};
