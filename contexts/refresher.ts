import type { queryRefresher } from '@/hooks/query-refresh';
import { requiredContext } from './required-context';

export const [RefresherContext, useRefresher] =
  requiredContext<ReturnType<typeof queryRefresher>>('Refresher');
