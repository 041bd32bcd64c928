import { useEffect, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Camera as VisionCamera, useCameraPermission } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { Button } from '../base/Button.js';
import { t } from '../language/language.js';
import { createCameraChoice } from './cameraChoice.js';
import { CameraHelp } from './CameraHelp.js';
import { useForeground } from './useForeground.js';
import { useLens } from './useLens.js';
import { useRunning } from './useRunning.js';
import { Viewfinder } from './Viewfinder.js';

/**
 * A constant, since a new array would rebuild the output on each render.
 * @type {import('react-native-vision-camera-barcode-scanner').TargetBarcodeFormat[]}
 */
const FORMATS = ['qr-code', 'code-128', 'pdf-417', 'aztec', 'data-matrix'];

/** The device is undefined while cameras are being listed, and for good if there is none. */
const DEVICE_TIMEOUT = 5000;
/** The reader reports errors frame by frame, and only a run of them means that it is broken. */
const BAD_FRAMES_ALLOWED = 30;

const useCameraChoice = createCameraChoice(/** @type {'back' | 'front'} */ ('back'));

/**
 * @typedef {object} CameraProps
 * @property {(texts: string[]) => void} onCodes Takes all the codes of a frame that has any.
 * @property {() => void} [onNothing] Hears of each frame that has none.
 * @property {(running: boolean) => void} [onRunning] Hears when frames start and stop coming.
 * @property {import('./CameraHelp.js').Subject} [subject] What the user should hold up.
 * @property {boolean} [needsTap] Asks for the tap that a browser wants: see `useAwake`.
 */

/**
 * Reads codes. The library checks the permission again whenever the app returns to the foreground.
 * @param {CameraProps} props
 */
export function Camera(props) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [failed, setFailed] = useState(false);
  const inView = useForeground();
  // A camera that failed gets another try when the user comes back.
  if (failed && !inView) setFailed(false);

  useEffect(() => {
    if (canRequestPermission) requestPermission().catch(() => setFailed(true));
  }, [canRequestPermission, requestPermission]);

  if (hasPermission && !failed) return <Preview {...props} active={inView} onFailed={setFailed} />;
  return (
    <CameraHelp problem={hasPermission ? 'failed' : 'denied'} subject={props.subject}>
      <Button
        testID="camera-settings"
        kind="main"
        label={t('camera.openSettings')}
        onPress={() => Linking.openSettings()}
      />
      {hasPermission && <Button label={t('common.tryAgain')} onPress={() => setFailed(false)} />}
    </CameraHelp>
  );
}

/** @param {CameraProps & {active: boolean, onFailed: (failed: true) => void}} props */
function Preview({ active, onCodes, onNothing, onRunning, onFailed, ...words }) {
  const { camera: side, torch, setCamera, setTorch } = useCameraChoice();
  const { device, zoom, canSwitch } = useLens(side);
  const camera = useRef(
    /** @type {import('react-native-vision-camera').CameraRef | null} */ (null),
  );
  const [started, setStarted] = useState(false);
  const [paused, setPaused] = useState(false);
  useRunning(active && started && !paused, onRunning);
  const badFrames = useRef(0);
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(codes) {
      badFrames.current = 0;
      // A frame proves that the interruption is over. Its end is not reported if the user left the app meanwhile.
      if (paused) setPaused(false);
      // A code that holds no text is still answered, as an unknown ticket.
      if (codes.length > 0) onCodes(codes.map((code) => code.rawValue ?? ''));
      else onNothing?.();
    },
    onError() {
      badFrames.current += 1;
      if (badFrames.current > BAD_FRAMES_ALLOWED) onFailed(true);
    },
  });

  useEffect(() => {
    if (device) return;
    const timer = setTimeout(() => onFailed(true), DEVICE_TIMEOUT);
    return () => clearTimeout(timer);
  }, [device, onFailed]);

  // Not by the `torchMode` prop, which reports a torch that will not light as a failed camera.
  const canLight = started && !paused && !!device?.hasTorch;
  useEffect(() => {
    if (!canLight) return;
    camera.current?.controller
      ?.setTorchMode(torch ? 'on' : 'off')
      .catch(() => torch && setTorch(false));
  }, [canLight, torch, setTorch]);

  return (
    <>
      {device && (
        <VisionCamera
          ref={camera}
          isActive={active}
          device={device}
          zoom={zoom}
          // Codes are read in the whole frame, so none of it may be out of sight.
          resizeMode="contain"
          outputs={[output]}
          allowHapticsAndSystemSoundsPlayback
          onStarted={() => setStarted(true)}
          onStopped={() => setStarted(false)}
          onInterruptionStarted={() => setPaused(true)}
          onInterruptionEnded={() => setPaused(false)}
          onError={() => onFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {paused ? (
        <CameraHelp problem="paused" />
      ) : (
        <Viewfinder
          {...words}
          starting={!started}
          torch={torch}
          onTorch={canLight ? setTorch : undefined}
          onSwitch={canSwitch ? () => setCamera(side === 'back' ? 'front' : 'back') : undefined}
        />
      )}
    </>
  );
}
