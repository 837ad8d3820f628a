import { createContext, useContext, type Context } from 'react';

/** A context with no default value, and a hook that throws outside its provider. */
export function createRequiredContext<Value>(
  name: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    'use no memo';
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }
  return [context, useValue];
}
