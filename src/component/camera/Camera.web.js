import { useEffect, useState } from 'react';
import { Button } from '../base/Button.js';
import { t } from '../language/language.js';
import { CameraHelp } from './CameraHelp.js';
import { Preview } from './Preview.web.js';
import { useForeground } from './useForeground.js';

/** @import {CameraProps} from './Camera.js' */

/**
 * Starts afresh on each return to the page, so a permission given meanwhile is seen.
 * @param {CameraProps} props
 */
export function Camera(props) {
  return useForeground() && <CameraInView {...props} />;
}

/** @param {CameraProps} props */
function CameraInView(props) {
  const [problem, setProblem] = useState(
    /** @type {import('./CameraHelp.js').CameraProblem | null} */ (null),
  );
  // A page cannot open the browser's settings, so the button says where they are.
  const [showSteps, setShowSteps] = useState(false);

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

  if (!problem) return <Preview {...props} onProblem={setProblem} />;
  return (
    <CameraHelp
      problem={problem}
      subject={props.subject}
      steps={showSteps ? t('camera.tapIconBeside') : undefined}
    >
      {!showSteps && (
        <Button
          testID="camera-settings"
          kind="main"
          label={t('camera.cameraSettings')}
          onPress={() => setShowSteps(true)}
        />
      )}
      <Button
        kind={showSteps ? 'main' : 'plain'}
        label={t('common.tryAgain')}
        onPress={() => setProblem(null)}
      />
    </CameraHelp>
  );
}
