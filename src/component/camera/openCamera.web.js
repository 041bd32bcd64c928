/** @type {MediaTrackConstraints} */
export const REAR_CAMERA = { facingMode: 'environment' };
const FRONT_CAMERA = { facingMode: 'user' };
const SIZE = { width: { ideal: 1280 }, height: { ideal: 720 } };

/**
 * Shows a camera in `video` until `signal` aborts.
 * @param {HTMLVideoElement} video
 * @param {MediaTrackConstraints} wanted
 * @param {(paused: boolean) => void} onPaused Told when a call, say, takes the camera for a while.
 * @param {AbortSignal} signal
 * @returns `light` is there if it has a torch, and `next` if there is another camera to ask for.
 */
export async function openCamera(video, wanted, onPaused, signal) {
  const stream = await navigator.mediaDevices.getUserMedia({ video: { ...wanted, ...SIZE } });
  const [track] = stream.getVideoTracks();
  if (signal.aborted) track.stop();
  signal.throwIfAborted();
  signal.addEventListener('abort', () => track.stop());

  const tell = () => onPaused(track.muted || video.paused);
  function resume() {
    tell();
    // Safari pauses the element along with the camera, and leaves it paused afterwards.
    if (!track.muted) video.play().then(tell, () => {});
  }
  track.addEventListener('mute', tell, { signal });
  track.addEventListener('unmute', resume, { signal });
  video.addEventListener('pause', resume, { signal });
  onPaused(track.muted);

  const settings = track.getSettings();
  // A camera that faces the user is easier to aim when it shows a mirror image.
  video.style.transform = settings.facingMode === 'environment' ? '' : 'scaleX(-1)';
  video.srcObject = stream;
  await video.play();

  const devices = await navigator.mediaDevices.enumerateDevices();
  signal.throwIfAborted();
  const ids = devices.filter(({ kind }) => kind === 'videoinput').map(({ deviceId }) => deviceId);
  const next = ids.length > 1 ? cameraAfter(wanted, settings, ids) : undefined;
  return { track, light: torchOf(track), next };
}

/**
 * A phone lists every lens, so it goes by sides. A laptop has none, and goes through its list.
 * @param {MediaTrackConstraints} wanted
 * @param {MediaTrackSettings} given
 * @param {string[]} ids
 * @returns {MediaTrackConstraints}
 */
function cameraAfter(wanted, { facingMode, deviceId = '' }, ids) {
  if (facingMode === 'environment') return FRONT_CAMERA;
  if (wanted.facingMode === 'user') return REAR_CAMERA;
  return { deviceId: { exact: ids[(ids.indexOf(deviceId) + 1) % ids.length] } };
}

/** @param {MediaStreamTrack} track */
function torchOf(track) {
  const capabilities = /** @type {{torch?: boolean} | undefined} */ (track.getCapabilities?.());
  if (!capabilities?.torch) return undefined;
  return (/** @type {boolean} */ torch) =>
    track.applyConstraints({ advanced: [/** @type {MediaTrackConstraintSet} */ ({ torch })] });
}
