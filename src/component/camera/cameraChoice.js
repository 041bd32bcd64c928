import { useCallback, useState } from 'react';

/**
 * Makes a hook for the camera and torch that the user chose. The choice outlives the picture, which
 * goes with each change of tab.
 * @template T
 * @param {T} camera The one to start with.
 */
export function createCameraChoice(camera) {
  let remembered = { camera, torch: false };
  return function useCameraChoice() {
    const [choice, setChoice] = useState(remembered);
    const setTorch = useCallback(
      /** @param {boolean} torch */
      (torch) => setChoice((remembered = { ...remembered, torch })),
      [],
    );
    const setCamera = useCallback(
      /** @param {T} next */
      (next) => setChoice((remembered = { camera: next, torch: false })),
      [],
    );
    return { ...choice, setTorch, setCamera };
  };
}
