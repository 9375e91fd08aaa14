import { Button, Row } from '@/components/base';
import { usePrintActions, type PrintoutSource } from '@/hooks/use-print-actions';
import type { Paper } from '@/services/device/paper';
import { printWords } from '@/utils/wording/printout';

interface PrintActionsProps {
  printout: PrintoutSource;
  /** `A4` for statements and reports. Receipts and slips leave it out, and use the device's paper. */
  paper?: Paper;
}

/** Print, share as text and share as PDF, in one row. */
export function PrintActions({ printout, paper }: PrintActionsProps) {
  const { print, shareText, sharePdf } = usePrintActions(printout, paper);
  const look = { variant: 'secondary', compact: true, grow: true } as const;
  return (
    <Row>
      <Button {...look} icon="print-outline" label={printWords.print} onPress={print} />
      <Button
        {...look}
        icon="share-social-outline"
        label={printWords.text}
        spokenLabel={printWords.shareText}
        onPress={shareText}
      />
      <Button
        {...look}
        icon="document-outline"
        label={printWords.pdf}
        spokenLabel={printWords.sharePdf}
        onPress={sharePdf}
      />
    </Row>
  );
}
