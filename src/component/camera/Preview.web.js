import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Button } from '../base/Button.js';
import { t } from '../language/language.js';
import { createCameraChoice } from './cameraChoice.js';
import { CameraHelp } from './CameraHelp.js';
import { openCamera, REAR_CAMERA } from './openCamera.web.js';
import { readFrames } from './readFrames.web.js';
import { useRunning } from './useRunning.js';
import { Viewfinder } from './Viewfinder.js';

/**
 * Codes are read in the whole frame, so none of it may be out of sight.
 * @type {import('react').CSSProperties}
 */
const FILL = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  objectPosition: '50% 35%',
};

const useCameraChoice = createCameraChoice(REAR_CAMERA);

/**
 * The camera's picture, for as long as it works.
 * @param {import('./Camera.js').CameraProps & {
 *   onProblem: (problem: import('./CameraHelp.js').CameraProblem) => void}} props
 */
export function Preview({ onCodes, onNothing, onRunning, onProblem, ...words }) {
  const video = useRef(/** @type {HTMLVideoElement | null} */ (null));
  const { camera: wanted, torch, setCamera, setTorch } = useCameraChoice();
  const [camera, setOpened] = useState(
    /** @type {Awaited<ReturnType<typeof openCamera>> | null} */ (null),
  );
  const [paused, setPaused] = useState(false);
  useRunning(!!camera && !paused, onRunning);
  const report = useEffectEvent((/** @type {string[]} */ texts) =>
    texts.length > 0 ? onCodes(texts) : onNothing?.(),
  );

  useEffect(() => {
    const screen = video.current;
    if (!screen) return;
    const closed = new AbortController();
    const { signal } = closed;
    openCamera(screen, wanted, setPaused, signal)
      .then((opened) => {
        setOpened(opened);
        return readFrames(screen, opened.track, (texts) => report(texts), signal);
      })
      .catch((error) => {
        if (signal.aborted) return;
        // A camera that was chosen and then unplugged must not be asked for again.
        setCamera(REAR_CAMERA);
        onProblem(error?.name === 'NotAllowedError' ? 'denied' : 'failed');
      });
    return () => {
      closed.abort();
      setOpened(null);
      setPaused(false);
    };
  }, [wanted, setCamera, onProblem]);

  useEffect(() => {
    if (!paused) camera?.light?.(torch).catch(() => torch && setTorch(false));
  }, [camera, paused, torch, setTorch]);

  const next = camera?.next;
  return (
    <>
      <video ref={video} aria-hidden muted playsInline style={FILL} />
      {paused ? (
        <CameraHelp problem="paused">
          <Button
            kind="main"
            label={t('common.tryAgain')}
            onPress={() => setCamera({ ...wanted })}
          />
        </CameraHelp>
      ) : (
        <Viewfinder
          {...words}
          starting={!camera}
          torch={torch}
          onTorch={camera?.light && setTorch}
          onSwitch={next && (() => setCamera(next))}
        />
      )}
    </>
  );
}
