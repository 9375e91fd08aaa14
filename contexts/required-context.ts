import { createContext, useContext } from 'react';

/** A context with no default, and a hook that says which provider is missing. */
export function requiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);
  function useRequired(): T {
    const value = useContext(Context);
    if (value === null) throw new Error(`${name}Context is not provided here.`);
    return value;
  }
  return [Context, useRequired] as const;
}
