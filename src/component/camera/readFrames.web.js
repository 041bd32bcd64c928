import { decode } from './decoder.web.js';

/**
 * Decodes what `video` shows until `signal` aborts. Frames that arrive during a decode give way to
 * the newest, so a slow phone never falls behind the picture.
 * @param {HTMLVideoElement} video
 * @param {MediaStreamTrack} track
 * @param {(texts: string[]) => void} onCodes Takes each frame's codes, even if it has none.
 * @param {AbortSignal} signal
 * @returns {Promise<void>} Rejects when the decoder fails or the camera is taken away.
 */
export async function readFrames(video, track, onCodes, signal) {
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
    if (frame && !signal.aborted) onCodes(texts);
    await newer;
  }
  if (!signal.aborted) throw new Error('The camera stopped.');
}
