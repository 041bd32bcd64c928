import { decode } from './decoder.web.js';

const REAR_CAMERA = { facingMode: 'environment', width: { ideal: 1280 }, height: { ideal: 720 } };

/**
 * Shows the camera in `video` and decodes its frames until `signal` aborts. Frames that arrive
 * during a decode give way to the newest, so a slow phone never falls behind the picture.
 * @param {HTMLVideoElement} video
 * @param {(texts: string[]) => void} onCodes
 * @param {AbortSignal} signal
 * @returns {Promise<void>} Rejects when the camera is refused, fails or is taken away.
 */
export async function readCamera(video, onCodes, signal) {
  const stream = await navigator.mediaDevices.getUserMedia({ video: REAR_CAMERA });
  const [track] = stream.getVideoTracks();
  if (signal.aborted) return track.stop();
  signal.addEventListener('abort', () => track.stop());

  // A camera that faces the user is easier to aim when it shows a mirror image.
  if (track.getSettings().facingMode !== 'environment') video.style.transform = 'scaleX(-1)';
  video.srcObject = stream;
  await video.play();

  let wake = () => {};
  track.addEventListener('ended', () => wake());
  signal.addEventListener('abort', () => wake());
  /** @returns {Promise<void>} */
  const nextFrame = () =>
    new Promise((resolve) => {
      wake = resolve;
      if (video.requestVideoFrameCallback) video.requestVideoFrameCallback(() => resolve());
      else requestAnimationFrame(() => resolve());
    });

  while (track.readyState === 'live') {
    const newer = nextFrame();
    // Between two sizes, as when the phone turns, there is briefly no picture to take.
    const frame = await createImageBitmap(video).catch(() => null);
    const texts = frame ? await decode(frame) : [];
    if (texts.length > 0 && !signal.aborted) onCodes(texts);
    await newer;
  }
  if (!signal.aborted) throw new Error('The camera stopped.');
}
