import { useState } from 'react';

/** The latest non-null `value`, which a sheet keeps showing while it closes. */
export function useLastValue<Value extends object>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value !== null && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
