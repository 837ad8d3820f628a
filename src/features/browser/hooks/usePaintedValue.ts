import { useEffect, useState } from 'react';

/** Follows `value` one frame late. Unlike `useDeferredValue`, scrolling cannot postpone the update. */
export function usePaintedValue<Value>(value: Value): Value {
  const [paintedValue, setPaintedValue] = useState(value);
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setPaintedValue(value));
    return () => cancelAnimationFrame(frameId);
  }, [value]);
  return paintedValue;
}
