import { createContext, use } from 'react';

/** Returns a context, and a hook that reads it and throws outside its provider. */
export function createRequiredContext<Value>(contextName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${contextName} was read outside its provider`);
    return value;
  }

  return [Context, useRequiredContext] as const;
}
