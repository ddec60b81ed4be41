import { useCallback, useEffect, useRef, useState } from 'react';

const HOLD_DURATION_MS = 1500;

/** After a dose is logged, the content above the list keeps its state briefly, so that nothing moves under the finger. */
export function useLayoutHold(): { isHeld: boolean; startHold: () => void } {
  const [isHeld, setIsHeld] = useState(false);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  const startHold = useCallback(() => {
    setIsHeld(true);
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => setIsHeld(false), HOLD_DURATION_MS);
  }, []);
  return { isHeld, startHold };
}

/** Returns `value`, or while `isHeld` is true, the last value from before. `value` must be stable between renders. */
export function useHeldValue<Value>(value: Value, isHeld: boolean): Value {
  const [heldValue, setHeldValue] = useState(value);
  if (!isHeld && heldValue !== value) setHeldValue(value);
  return isHeld ? heldValue : value;
}
