import { useKeepAwake } from '@sayem314/react-native-keep-awake';
import { useEffect, useRef, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import {
  Camera as VisionCamera,
  useCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import { Button } from '../base/Button.js';
import { CameraHelp } from './CameraHelp.js';
import { useForeground } from './useForeground.js';
import { Viewfinder } from './Viewfinder.js';

/**
 * A constant, since a new array would rebuild the output on each render.
 * @type {import('react-native-vision-camera-barcode-scanner').TargetBarcodeFormat[]}
 */
const FORMATS = ['qr-code', 'code-128', 'pdf-417'];

/** The device is undefined while cameras are being listed, and for good if there is none. */
const DEVICE_PATIENCE = 5000;
/** The reader reports errors frame by frame, and only a run of them means that it is broken. */
const BAD_FRAMES_ALLOWED = 30;

/** @typedef {{onCodes: (texts: string[]) => void}} CameraProps Called for each frame with codes. */

/**
 * Reads codes and keeps the screen awake. The library reads the permission again on each return.
 * @param {CameraProps} props
 */
export function Camera({ onCodes }) {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const [failed, setFailed] = useState(false);
  const inView = useForeground();
  // A camera that failed gets another try when the user comes back.
  if (failed && !inView) setFailed(false);
  useKeepAwake();

  useEffect(() => {
    if (canRequestPermission) requestPermission().catch(() => setFailed(true));
  }, [canRequestPermission, requestPermission]);

  if (hasPermission && !failed)
    return <Preview active={inView} onCodes={onCodes} onFailed={setFailed} />;
  return (
    <CameraHelp problem={hasPermission ? 'failed' : 'denied'}>
      <Button
        testID="camera-settings"
        kind="main"
        label="Open settings"
        onPress={() => Linking.openSettings()}
      />
      {hasPermission && <Button label="Try again" onPress={() => setFailed(false)} />}
    </CameraHelp>
  );
}

/** @param {CameraProps & {active: boolean, onFailed: (failed: true) => void}} props */
function Preview({ active, onCodes, onFailed }) {
  const device = useCameraDevice('back');
  const badFrames = useRef(0);
  const output = useBarcodeScannerOutput({
    barcodeFormats: FORMATS,
    onBarcodeScanned(codes) {
      badFrames.current = 0;
      // A code that holds no text is still answered, as an unknown ticket.
      if (codes.length > 0) onCodes(codes.map((code) => code.rawValue ?? ''));
    },
    onError() {
      badFrames.current += 1;
      if (badFrames.current > BAD_FRAMES_ALLOWED) onFailed(true);
    },
  });

  useEffect(() => {
    if (device) return;
    const timer = setTimeout(() => onFailed(true), DEVICE_PATIENCE);
    return () => clearTimeout(timer);
  }, [device, onFailed]);

  return (
    <>
      {device && (
        <VisionCamera
          isActive={active}
          device={device}
          outputs={[output]}
          allowHapticsAndSystemSoundsPlayback
          onError={() => onFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Viewfinder starting={!device} />
    </>
  );
}
