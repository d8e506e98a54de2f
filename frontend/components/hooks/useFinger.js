import { useEffect, useRef, useState } from 'react';
import { SECOND } from '@rules';

const AFTER_LIFT_MS = 300;
// A lift that is never reported must not stop the updates for good.
const LONGEST_MS = 3 * SECOND;

/** Whether a finger is down. Spread `handlers` on the view to watch; they never take the touch from a child. */
export function useFinger() {
  const [isDown, setDown] = useState(false);
  const timer = useRef(null);
  useEffect(() => () => clearTimeout(timer.current), []);

  function liftIn(ms) {
    clearTimeout(timer.current);
    timer.current = setTimeout(setDown, ms, false);
  }
  function down() {
    setDown(true);
    liftIn(LONGEST_MS);
  }
  const lift = () => liftIn(AFTER_LIFT_MS);

  return {
    isDown,
    handlers: { onTouchStart: down, onTouchEnd: lift, onTouchCancel: lift, onPointerDown: down, onPointerUp: lift },
  };
}

/** `value`, except that while `frozen` it stays as it was. */
export function useFrozen(value, frozen) {
  const [kept, setKept] = useState({ value, frozen });
  if (frozen !== kept.frozen) setKept({ value, frozen });
  return frozen && kept.frozen ? kept.value : value;
}
