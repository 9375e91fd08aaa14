import { useSyncExternalStore } from 'react';
import type { Observable } from '@/services/database/observable';

export const useObserved = <Value>(source: Observable<Value>): Value =>
  useSyncExternalStore(source.subscribe, source.get);
