import { useRef } from 'react';

/**
 * Wraps `action` so that a call is dropped while the previous call's promise is pending, or within
 * `minIntervalMs` of its start.
 */
export function useSingleFlight<Args extends unknown[]>(
  action: (...args: Args) => unknown,
  minIntervalMs = 0,
): (...args: Args) => void {
  const isPending = useRef(false);
  const lastCallMs = useRef(-Infinity);

  return (...args) => {
    if (isPending.current || performance.now() - lastCallMs.current < minIntervalMs) return;
    lastCallMs.current = performance.now();
    const result = action(...args);
    if (result instanceof Promise) {
      isPending.current = true;
      void result.finally(() => {
        isPending.current = false;
      });
    }
  };
}
