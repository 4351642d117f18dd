import { createContext, useContext, type Provider } from 'react';

/** Returns a provider, and a hook that throws outside it. */
export function createRequiredContext<Value>(name: string): [Provider<Value | null>, () => Value] {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) throw new Error(`context ${name} has no provider`);
    return value;
  }

  return [Context.Provider, useRequiredValue];
}
