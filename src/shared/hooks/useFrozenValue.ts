import { useState } from 'react';

/** Returns `value` as it was when `freezeKey` last changed, or the current one while that is null. */
export function useFrozenValue<Value>(
  value: Value,
  freezeKey: string | null,
): Value {
  const [frozen, setFrozen] = useState({ freezeKey, value });
  if (frozen.freezeKey !== freezeKey) {
    setFrozen({ freezeKey, value });
  }
  return freezeKey === null ? value : frozen.value;
}
