import { OverlayHost } from './overlay-host';
import { Sheet, type SheetProps } from './sheet';

/** A sheet on phones and a centred card on wide screens. It is open for as long as it is rendered. */
export function Dialog(props: SheetProps) {
  return <Sheet {...props} above={<OverlayHost />} />;
}
