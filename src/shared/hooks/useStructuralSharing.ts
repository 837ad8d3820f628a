import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';

/** Keeps the identity of every part of `value` that is equal to the previous render's. */
export function useStructuralSharing<Value>(value: Value): Value {
  'use no memo';
  // The result always equals `value`, so a discarded render cannot leave a wrong one behind.
  const previousRef = useRef(value);
  previousRef.current = replaceEqualDeep(previousRef.current, value);
  return previousRef.current;
}
