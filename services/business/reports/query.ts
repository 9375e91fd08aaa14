import type { Names } from '../ledger-export';
import type { SlicedQuery } from '../slices';

export interface ReportQuery extends SlicedQuery {
  names: Names;
}
