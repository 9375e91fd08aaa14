import { useState } from 'react';
import { Button, Card, Divider, KeyValue, Stack } from '@/components/base';
import { useFormat } from '@/contexts/format';
import { netOf } from '@/domain/money-flow';
import { useScreenWidth } from '@/hooks/use-screen-width';
import type { LedgerSummary } from '@/services/business/method-ledger';
import { space } from '@/theme';
import { ledgerWords as words, moneyWords } from '@/utils/wording/money';
import { BreakdownLists } from './subtotals';
import { toneOfChange } from './tones';

function Change({ label, change }: { label: string; change: number }) {
  const format = useFormat();
  return <KeyValue label={label} value={format.signedAmount(change)} tone={toneOfChange(change)} />;
}

/** From opening to closing balance; or, under a filter, what the entries found add up to. */
export function LedgerTotals({
  summary: { opening, flow, closing, all, filtered },
}: {
  summary: LedgerSummary;
}) {
  const format = useFormat();
  const [asked, setAsked] = useState(false);
  const hasRoom = useScreenWidth() === 'desktop';
  return (
    <Card title={filtered && words.matching(filtered.entries)}>
      {filtered ? (
        <Stack gap="xs" testID="ledger-totals">
          <Change label={moneyWords.in} change={filtered.in} />
          <Change label={moneyWords.out} change={-filtered.out} />
          <KeyValue strong label={words.net} value={format.signedAmount(netOf(filtered))} />
        </Stack>
      ) : (
        <Stack gap="xs" testID="ledger-totals">
          <KeyValue label={words.opening} value={format.amount(opening)} />
          <Change label={moneyWords.in} change={flow.in} />
          <Change label={moneyWords.out} change={-flow.out} />
          {flow.moves !== 0 && <Change label={moneyWords.moves} change={flow.moves} />}
          {flow.overShort !== 0 && <Change label={moneyWords.overShort} change={flow.overShort} />}
          <KeyValue strong label={words.closing} value={format.amount(closing)} />
        </Stack>
      )}
      {(hasRoom || asked) && (
        <>
          <Divider />
          <BreakdownLists breakdown={filtered ?? all} />
        </>
      )}
      {!hasRoom && (
        <Button
          compact
          variant="quiet"
          icon={asked ? 'chevron-up' : 'chevron-down'}
          label={asked ? words.hideSubtotals : words.subtotals}
          onPress={() => setAsked(!asked)}
          style={{ marginVertical: -space.sm }}
        />
      )}
    </Card>
  );
}
