import { useOverlayLevel } from '@/contexts/overlays';
import { Questions } from './overlay-host';
import { Sheet, type SheetProps } from './sheet';
import { ToastLane } from './toast-lane';

/** A sheet on phones and a centred card on wide screens. It is open for as long as it is rendered. */
export function Dialog(props: SheetProps) {
  const level = useOverlayLevel();
  return <Sheet {...props} toast={<ToastLane level={level} />} above={<Questions level={level} />} />;
}
