import { useEffect, useState } from 'react';

/** Long enough to see that something new has come up. */
const STABLE_AFTER = 700;

/**
 * False for a moment whenever `meaning` changes. A control that cannot be taken back is disabled
 * meanwhile, so that a tap meant for what stood in its place does nothing.
 * @param {string} meaning What the control would act on.
 * @param {{atFirst: boolean}} options Whether it is stable when it is first drawn.
 */
export function useIsStable(meaning, { atFirst }) {
  const [stableOn, setStableOn] = useState(atFirst ? meaning : null);
  useEffect(() => {
    if (stableOn === meaning) return;
    const timer = setTimeout(() => setStableOn(meaning), STABLE_AFTER);
    return () => clearTimeout(timer);
  }, [meaning, stableOn]);
  return stableOn === meaning;
}
