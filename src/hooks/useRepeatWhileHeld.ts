import { useEffect, useEffectEvent, useState } from 'react';

const REPEAT_INTERVAL_MS = 110;

interface HoldHandlers {
  onLongPress: () => void;
  onPressOut: () => void;
}

/** Returns press handlers that call `action` repeatedly from a long press until its release. */
export function useRepeatWhileHeld(action: () => void, isEnabled: boolean): HoldHandlers {
  const [isHeld, setIsHeld] = useState(false);
  const runAction = useEffectEvent(action);
  // A control that becomes disabled during a press may never report the release.
  if (isHeld && !isEnabled) setIsHeld(false);

  useEffect(() => {
    if (!isHeld) return;
    runAction();
    const intervalId = setInterval(() => runAction(), REPEAT_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isHeld]);

  return { onLongPress: () => setIsHeld(true), onPressOut: () => setIsHeld(false) };
}
