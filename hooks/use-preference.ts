import { useSyncExternalStore } from 'react';
import type { ProviderMethod } from '@/domain/methods';
import { keyValueStore } from '@/services/device/key-value';
import type { Paper } from '@/services/device/paper';

/** Choices that belong to this device, whoever is signed in. */
export interface Preferences {
  paper: Paper;
  lowStockAlerts: boolean;
  lastProviders: Partial<Record<ProviderMethod, string>>;
}

const DEFAULTS: Preferences = { paper: '80mm', lowStockAlerts: true, lastProviders: {} };
const KEY = 'preferences';

let chosen: Partial<Preferences> = {};
let loading: Promise<void> | undefined;
const listeners = new Set<() => void>();

function publish(next: Partial<Preferences>) {
  chosen = next;
  listeners.forEach((listener) => listener());
}

// A store that cannot be read or written costs only the memory of a choice, so neither is an error.
const load = () =>
  (loading ??= keyValueStore
    .get(KEY)
    .then((saved) => publish({ ...JSON.parse(saved ?? '{}'), ...chosen }))
    .catch(() => {}));

function subscribe(listener: () => void) {
  listeners.add(listener);
  void load();
  return () => void listeners.delete(listener);
}

function setPreference<Name extends keyof Preferences>(name: Name, value: Preferences[Name]) {
  publish({ ...chosen, [name]: value });
  load()
    .then(() => keyValueStore.set(KEY, JSON.stringify(chosen)))
    .catch(() => {});
}

/** Like `useState`, but shared by all screens and kept on the device. */
export function usePreference<Name extends keyof Preferences>(name: Name) {
  const value = useSyncExternalStore(subscribe, () => ({ ...DEFAULTS, ...chosen })[name]);
  return [value, (next: Preferences[Name]) => setPreference(name, next)] as const;
}
