import { memo } from 'react';
import { Camera } from './Camera';
import { useForeground } from './useForeground.js';
import { useScreenAwake } from './useScreenAwake';

/** @typedef {{onCodes: (texts: string[]) => void}} ScannerProps Called for each frame with codes. */

/** @param {ScannerProps} props */
function AwakeCamera({ onCodes }) {
  useScreenAwake();
  return <Camera onCodes={onCodes} />;
}

/**
 * The camera, while the app is in view. Each return starts it afresh, so a permission given in the
 * settings is seen and a failed camera gets another try.
 */
export const Scanner = memo(
  /** @param {ScannerProps} props */
  function Scanner({ onCodes }) {
    return useForeground() && <AwakeCamera onCodes={onCodes} />;
  },
);
