import { Message } from '../base/Message.js';

const TITLES = { denied: 'Allow the camera', failed: 'The camera is not working' };

/** @typedef {keyof typeof TITLES} CameraProblem */

/**
 * Stands in for the picture. Children are the ways to mend it.
 * @param {import('react').PropsWithChildren<{problem: CameraProblem, steps?: string}>} props
 */
export function CameraHelp({ problem, steps, children }) {
  return (
    <Message
      icon="camera-off-outline"
      title={TITLES[problem]}
      detail={
        steps ??
        'The camera is needed to read ticket codes. It records nothing. Until it works, type each code below.'
      }
    >
      {children}
    </Message>
  );
}
