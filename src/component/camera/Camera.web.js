import { useEffect, useRef, useState } from 'react';
import { Button } from '../base/Button.js';
import { CameraHelp } from './CameraHelp.js';
import { readCamera } from './readCamera.web.js';
import { useForeground } from './useForeground.js';
import { Viewfinder } from './Viewfinder.js';

/** A page cannot open the browser's settings, so the button says where they are. */
const SETTINGS_STEPS =
  'Tap the icon beside the address, open the site’s settings and set Camera to Allow. Close any other app that is using the camera.';

/** @type {import('react').CSSProperties} */
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

/** @typedef {import('./Camera.js').CameraProps} CameraProps */

/**
 * Starts afresh on each return to the page, so a permission given meanwhile is seen.
 * @param {CameraProps} props
 */
export function Camera({ onCodes }) {
  return useForeground() && <CameraInView onCodes={onCodes} />;
}

/** @param {CameraProps} props */
function CameraInView({ onCodes }) {
  const [problem, setProblem] = useState(
    /** @type {import('./CameraHelp.js').CameraProblem | null} */ (null),
  );
  const [showSteps, setShowSteps] = useState(false);

  useEffect(() => {
    const awake = navigator.wakeLock?.request('screen').catch(() => null);
    return () => {
      awake?.then((lock) => lock?.release());
    };
  }, []);

  useEffect(() => {
    const unmounted = new AbortController();
    navigator.permissions?.query({ name: 'camera' }).then(
      (permission) =>
        permission.addEventListener(
          'change',
          () => setProblem(permission.state === 'denied' ? 'denied' : null),
          { signal: unmounted.signal },
        ),
      // Where a browser cannot report the change, Try again finds it.
      () => {},
    );
    return () => unmounted.abort();
  }, []);

  if (!problem) return <Preview onCodes={onCodes} onProblem={setProblem} />;
  return (
    <CameraHelp problem={problem} steps={showSteps ? SETTINGS_STEPS : undefined}>
      {!showSteps && (
        <Button
          testID="camera-settings"
          kind="main"
          label="Camera settings"
          onPress={() => setShowSteps(true)}
        />
      )}
      <Button
        kind={showSteps ? 'main' : 'plain'}
        label="Try again"
        onPress={() => setProblem(null)}
      />
    </CameraHelp>
  );
}

/**
 * @param {CameraProps & {
 *   onProblem: (problem: import('./CameraHelp.js').CameraProblem) => void}} props
 */
function Preview({ onCodes, onProblem }) {
  const video = useRef(/** @type {HTMLVideoElement | null} */ (null));
  const [playing, setPlaying] = useState(false);

  useEffect(() => {
    if (!video.current) return;
    const unmounted = new AbortController();
    const { signal } = unmounted;
    readCamera(video.current, onCodes, signal).catch((error) => {
      if (!signal.aborted) onProblem(error?.name === 'NotAllowedError' ? 'denied' : 'failed');
    });
    return () => unmounted.abort();
  }, [onCodes, onProblem]);

  return (
    <>
      <video
        ref={video}
        aria-hidden
        muted
        playsInline
        style={FILL}
        onPlaying={() => setPlaying(true)}
      />
      <Viewfinder starting={!playing} />
    </>
  );
}
