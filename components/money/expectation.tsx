import { Divider, KeyValue, Stack } from '@/components/base';
import { useFormat } from '@/contexts/format';
import type { Money } from '@/domain/money';
import type { Expectation } from '@/services/business/cash-ups';
import { differenceText } from '@/utils/money-text';
import { cashUpWords as words } from '@/utils/wording/cash-up';
import { BreakdownLists } from './subtotals';
import { toneOfDifference } from './tones';

/** Expected against counted. `counted` is left out while nothing readable has been typed. */
export function Comparison({
  expected,
  counted,
}: {
  expected: Money | undefined;
  counted: Money | undefined;
}) {
  const format = useFormat();
  const difference = expected === undefined || counted === undefined ? undefined : counted - expected;
  return (
    <Stack gap="xs">
      {expected !== undefined && <KeyValue label={words.expected} value={format.amount(expected)} />}
      {counted !== undefined && <KeyValue label={words.counted} value={format.amount(counted)} />}
      {difference !== undefined && (
        <KeyValue
          strong
          label={words.result}
          value={differenceText(difference)}
          tone={toneOfDifference(difference)}
        />
      )}
    </Stack>
  );
}

/** The previous count, and what has come in and gone out since. */
export function ExpectationLists({ expectation: { previous, since } }: { expectation: Expectation }) {
  const format = useFormat();
  return (
    <>
      <Divider />
      <KeyValue
        label={previous ? words.previous(format.when(previous.at)) : words.neverCounted}
        value={format.amount(previous?.counted ?? 0)}
      />
      <BreakdownLists breakdown={since} />
    </>
  );
}
