import { Row, Stack, Text } from '@/components/base';
import { useFormat } from '@/contexts/format';
import { useSession } from '@/contexts/session';
import { netOf, type Subtotal } from '@/domain/money-flow';
import type { Breakdown } from '@/services/business/method-ledger';
import { ledgerWords as words, sourceWords } from '@/utils/wording/money';
import { toneOfChange } from './tones';

interface SubtotalsProps<Key> {
  title: string;
  subtotals: readonly Subtotal<Key>[];
  nameOf: (key: Key) => string;
}

function Subtotals<Key>({ title, subtotals, nameOf }: SubtotalsProps<Key>) {
  const format = useFormat();
  return (
    <Stack gap="xs" role="group" aria-label={title}>
      <Text variant="caption" tone="grey">
        {title}
      </Text>
      {subtotals.map((subtotal) => (
        <Row key={String(subtotal.key)} spread top accessible>
          <Stack grow style={{ gap: 0 }}>
            <Text>{nameOf(subtotal.key)}</Text>
            {subtotal.in > 0 && subtotal.out > 0 && (
              <Text variant="detail">
                {words.inAndOut(format.amount(subtotal.in), format.amount(subtotal.out))}
              </Text>
            )}
          </Stack>
          <Text variant="strong" tone={toneOfChange(netOf(subtotal))}>
            {format.signedAmount(netOf(subtotal))}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

/** The same entries added up by source, by member and, where any names one, by provider. */
export function BreakdownLists({ breakdown: { bySource, byMember, byProvider } }: { breakdown: Breakdown }) {
  const { personName } = useSession();
  if (bySource.length === 0) return <Text tone="grey">{words.nothingMoved}</Text>;
  return (
    <>
      <Subtotals
        title={words.bySource}
        subtotals={bySource}
        nameOf={(source) => sourceWords[source] ?? source}
      />
      {byProvider.some(({ key }) => key !== null) && (
        <Subtotals
          title={words.byProvider}
          subtotals={byProvider}
          nameOf={(name) => name ?? words.noProvider}
        />
      )}
      <Subtotals title={words.byMember} subtotals={byMember} nameOf={personName} />
    </>
  );
}
