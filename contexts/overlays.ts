import { useEffect, useId, useSyncExternalStore } from 'react';
import { useObserved } from '@/hooks/use-observed';
import { Observable } from '@/utils/observable';

export interface Confirmation {
  title: string;
  message?: string;
  /** Names the action, such as "Void sale". */
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export interface Selection<T extends string = string> {
  title: string;
  message?: string;
  options: readonly { value: T; label: string; detail?: string }[];
  selected?: T;
}

export type Question =
  | (Confirmation & { kind: 'confirm'; answer: (yes?: boolean) => void })
  | (Selection & { kind: 'choose'; answer: (value?: string) => void });

export interface Toast {
  message: string;
  kind: 'done' | 'warning' | 'failed';
}

interface Overlays {
  hosts: string[];
  question?: Question;
  toast?: Toast;
}

const overlays = new Observable<Overlays>({ hosts: [] });

const update = (change: Partial<Overlays>) => overlays.set({ ...overlays.get(), ...change });

function ask<T>(build: (answer: (value?: T) => void) => Question): Promise<T | undefined> {
  overlays.get().question?.answer();
  return new Promise((resolve) => {
    const question = build((value) => {
      update({ question: undefined });
      resolve(value);
    });
    update({ question });
  });
}

/** Asks a yes-or-no question. Closing it means no. */
export const confirm = async (confirmation: Confirmation): Promise<boolean> =>
  (await ask<boolean>((answer) => ({ ...confirmation, kind: 'confirm', answer }))) ?? false;

/** Asks for one of a few options. Closing it gives undefined. */
export async function choose<T extends string>(selection: Selection<T>): Promise<T | undefined> {
  const picked = await ask<string>((answer) => ({ ...selection, kind: 'choose', answer }));
  return selection.options.find(({ value }) => value === picked)?.value;
}

export const toast = (message: string, kind: Toast['kind'] = 'done'): void =>
  update({ toast: { message, kind } });

export const dismissToast = (): void => update({ toast: undefined });

/** For screens with shortcuts, which must not act behind a question. */
export const useQuestionOpen = (): boolean =>
  useSyncExternalStore(overlays.subscribe, () => overlays.get().question !== undefined);

/** What this host should draw. Only the newest host draws, since iOS shows a modal only from within the top one. */
export function useHostedOverlays(): Omit<Overlays, 'hosts'> {
  const id = useId();
  useEffect(() => {
    update({ hosts: [...overlays.get().hosts, id] });
    return () => {
      const hosts = overlays.get().hosts.filter((host) => host !== id);
      update(hosts.length > 0 ? { hosts } : { hosts, question: undefined, toast: undefined });
    };
  }, [id]);
  const current = useObserved(overlays);
  return current.hosts.at(-1) === id ? current : {};
}
