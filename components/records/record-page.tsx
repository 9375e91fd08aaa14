import { useState } from 'react';
import { Button, Columns, Notice, Page, Stack } from '@/components/base';
import { CashUpOutcome } from '@/components/money/cash-up-outcome';
import { PrintActions } from '@/components/printout/print-actions';
import { PrintoutView } from '@/components/printout/printout-view';
import { SaleOutcome } from '@/components/sales/sale-outcome';
import { useMayOpen } from '@/contexts/may-open';
import { useSession } from '@/contexts/session';
import { useEnterAgain } from '@/hooks/use-enter-again';
import { useNextSale } from '@/hooks/use-next-sale';
import { useOpenRecord } from '@/hooks/use-open-record';
import { useRecordPrintout } from '@/hooks/use-record-printout';
import type { RecordDetails } from '@/services/business/record-details';
import { kindWords } from '@/utils/wording/record-kinds';
import { recordWords } from '@/utils/wording/records';
import { receiptWords } from '@/utils/wording/sales';
import { RecordActions, type Amending } from './record-actions';
import { RecordHistory } from './record-history';

/** A sale's receipt, or the page of any other record. */
export function RecordPage({ details, justSold }: { details: RecordDetails; justSold: boolean }) {
  const { operation, source, status } = details.record;
  const { printout, error } = useRecordPrintout(details);
  const { access } = useSession();
  const { replacementId } = details;
  const openRecord = useOpenRecord();
  const enterAgain = useEnterAgain();
  const [amending, setAmending] = useState<Amending>();
  const nextSale = useNextSale({ justSold, listening: amending === undefined });
  const isSale = operation.path === 'sale';
  const sells = useMayOpen()('Sell') && isSale;
  const whole = operation.path !== 'extract';
  const again = status === 'cancelled' && access.owner;

  const footer = whole && (
    <>
      {/* Print appears where the till's Cash button was, and must not take the rest of a double tap. */}
      <Stack style={{ pointerEvents: nextSale.ready ? 'auto' : 'none' }}>
        <PrintActions printout={() => printout} />
      </Stack>
      {again && (
        <>
          {replacementId && (
            <Notice
              kind="warning"
              message={recordWords.enteredAgain}
              action={{
                label: recordWords.openReplacement,
                onPress: () => openRecord(replacementId, source),
              }}
            />
          )}
          <Button
            icon="refresh"
            variant={replacementId ? 'secondary' : 'primary'}
            label={recordWords.enterAgain}
            onPress={() => enterAgain(operation)}
          />
        </>
      )}
      {sells && !again && (
        <Button
          icon="add-circle"
          label={receiptWords.newSale}
          disabled={!nextSale.ready}
          onPress={nextSale.start}
        />
      )}
    </>
  );
  return (
    <Page title={isSale ? receiptWords.title : kindWords[source]} footer={footer}>
      {justSold && <SaleOutcome details={details} />}
      {source === 'cash_up' && <CashUpOutcome record={details.record} />}
      {status === 'cancelled' && <Notice kind="warning" message={recordWords.countsNowhere} />}
      {!whole && <Notice icon="lock-closed" message={recordWords.extract} />}
      {error && <Notice kind="failed" message={error.message} />}
      <Columns weights={[6, 5]}>
        <PrintoutView printout={printout} />
        <>
          <RecordHistory details={details} />
          <RecordActions details={details} amending={amending} onAmend={setAmending} />
        </>
      </Columns>
    </Page>
  );
}
