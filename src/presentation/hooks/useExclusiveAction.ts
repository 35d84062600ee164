import { useRef } from 'react';

/**
 * Returns `action`, guarded so that a call is ignored while an earlier one is pending. A button's
 * `isBusy` arrives with the next render, and a second tap can come before it.
 */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  const isPendingRef = useRef(false);
  return async (...args: Args): Promise<void> => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    try {
      await action(...args);
    } finally {
      isPendingRef.current = false;
    }
  };
}
