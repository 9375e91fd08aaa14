import { Badge, Button, Card, Divided, EmptyState, ListRow, Loaded } from '@/components/base';
import { useFormat } from '@/contexts/format';
import { useLiveQuery } from '@/hooks/use-live-query';
import { useNav } from '@/hooks/use-nav';
import { recentSales } from '@/services/business/home';
import type { BranchScope } from '@/services/business/shop';
import { common } from '@/utils/wording/common';
import { homeWords } from '@/utils/wording/home';

export function RecentSales({ scope }: { scope: BranchScope }) {
  const format = useFormat();
  const nav = useNav();
  const sales = useLiveQuery(['recent-sales', scope], ['documents', 'contacts'], (shop) =>
    recentSales(shop, scope),
  );
  const seeAll = (
    <Button
      compact
      variant="quiet"
      label={common.seeAll}
      spokenLabel={homeWords.seeAllSales}
      onPress={() => nav.navigate('Sales')}
    />
  );
  return (
    <Card flush title={homeWords.recent} action={seeAll}>
      <Loaded
        query={sales}
        empty={
          <EmptyState icon="receipt-outline" title={homeWords.noSales} message={homeWords.noSalesHelp} />
        }
      >
        {(rows) => (
          <Divided>
            {rows.map(({ id, at, receiptNo, customer, total, balance, status }) => {
              const undone = homeWords.undone[status];
              const badge = undone ?? (balance > 0 ? homeWords.onCredit : undefined);
              return (
                <ListRow
                  key={id}
                  icon="receipt-outline"
                  tone={undone ? 'grey' : 'green'}
                  title={customer ?? receiptNo}
                  detail={format.when(at)}
                  value={format.signedAmount(total)}
                  valueTone="green"
                  struck={undone !== undefined}
                  badge={badge && <Badge label={badge} tone={undone ? 'red' : 'orange'} />}
                  onPress={() => nav.navigate('Receipt', { id })}
                />
              );
            })}
          </Divided>
        )}
      </Loaded>
    </Card>
  );
}
