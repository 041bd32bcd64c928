import { StyleSheet, View } from 'react-native';
import { Message } from '../base/Message.js';
import { t } from '../language/language.js';
import { INK } from '../theme/theme.js';

const titles = () => ({
  denied: t('camera.allowTheCamera'),
  failed: t('camera.cameraNotWorking'),
  paused: t('camera.cameraPaused'),
});

const whyNeeded = () => ({
  ticket: t('camera.cameraNeededRead'),
  exit: t('camera.cameraNeededRead'),
  invitation: t('camera.cameraNeededReadInvitation'),
});

/** @typedef {keyof ReturnType<typeof titles>} CameraProblem */
/** @typedef {keyof ReturnType<typeof whyNeeded>} Subject */

/**
 * Stands in for the picture, and covers one that has frozen. Children are the ways to mend it.
 * @param {import('react').PropsWithChildren<{
 *   problem: CameraProblem, subject?: Subject, steps?: string}>} props
 */
export function CameraHelp({ problem, subject = 'ticket', steps, children }) {
  return (
    <View style={styles.cover}>
      <Message
        icon="camera-off-outline"
        title={titles()[problem]}
        detail={steps ?? (problem === 'paused' ? t('camera.callAnotherApp') : whyNeeded()[subject])}
      >
        {children}
      </Message>
    </View>
  );
}

const styles = StyleSheet.create({ cover: { flex: 1, backgroundColor: INK } });
