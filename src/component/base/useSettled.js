import { useEffect, useState } from 'react';

/** Long enough to see that something new has come up. */
const SETTLES_AFTER = 700;

/**
 * False for a moment whenever `meaning` changes. A control that cannot be taken back is disabled
 * meanwhile, so that a tap meant for what stood in its place does nothing.
 * @param {string} meaning What the control would act on.
 * @param {{atFirst: boolean}} options Whether it is settled when it is first drawn.
 */
export function useSettled(meaning, { atFirst }) {
  const [settledOn, setSettledOn] = useState(atFirst ? meaning : null);
  useEffect(() => {
    if (settledOn === meaning) return;
    const timer = setTimeout(() => setSettledOn(meaning), SETTLES_AFTER);
    return () => clearTimeout(timer);
  }, [meaning, settledOn]);
  return settledOn === meaning;
}
