import type { ReactNode } from 'react';
import { Card, EmptyState, InBranch, Loaded, Page } from '@/components/base';
import { useBranch } from '@/contexts/branch';
import type { Live } from '@/hooks/live-result';
import { useLiveQuery } from '@/hooks/use-live-query';
import { getProducts } from '@/services/business/products';
import { startFromRecord, type FormStart, type LinedPath } from '@/services/business/stock-forms';
import { lineWords } from '@/utils/wording/stock';

interface StartProps<P extends LinedPath> {
  title: string;
  paths: readonly P[];
  params: { productId?: string; again?: string } | undefined;
  children: (start: FormStart<P>) => ReactNode;
}

function Waiting({ title, query }: { title: string; query: Live<unknown> }) {
  return (
    <Page title={title} width="narrow">
      <Card flush>
        <Loaded
          query={query}
          empty={<EmptyState icon="document-outline" tone="grey" title={lineWords.missing} />}
        >
          {() => null}
        </Loaded>
      </Card>
    </Page>
  );
}

/** Reads what a form of product lines starts from. A record that is entered again stays in its own branch. */
export function StockFormStart<P extends LinedPath>({ title, paths, params, children }: StartProps<P>) {
  const { again, productId } = params ?? {};
  const fromRecord = useLiveQuery(['form-start', again, paths], [], async (shop) =>
    again ? startFromRecord(shop, again, paths) : null,
  );
  const ids = productId ? [productId] : [];
  const { scope } = useBranch('one');
  const fromProduct = useLiveQuery(['form-product', ids, scope], [], (shop) => getProducts(shop, ids, scope));
  if (again)
    return fromRecord.data ? children(fromRecord.data) : <Waiting title={title} query={fromRecord} />;
  const products = fromProduct.data;
  if (!products) return <Waiting title={title} query={fromProduct} />;
  return <InBranch title={title}>{({ id }) => children({ branchId: id, products })}</InBranch>;
}
