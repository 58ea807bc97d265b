import { useState } from 'react';

/** Returns `action` wrapped, and whether a call to it is in progress. */
export function usePendingAction(action: () => Promise<unknown>): [() => Promise<void>, boolean] {
  const [isPending, setIsPending] = useState(false);

  async function runAction(): Promise<void> {
    setIsPending(true);
    await action().finally(() => setIsPending(false));
  }

  return [runAction, isPending];
}
