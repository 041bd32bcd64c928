import { StyleSheet, View } from 'react-native';
import { Message } from '../base/Message.js';
import { INK } from '../theme/theme.js';

const TITLES = {
  denied: 'Allow the camera',
  failed: 'The camera is not working',
  paused: 'The camera is paused',
};

const FOR_TICKETS =
  'The camera is needed to read ticket codes. It records nothing. Until it works, type each code below.';
const NEEDED = {
  ticket: FOR_TICKETS,
  exit: FOR_TICKETS,
  invitation: 'The camera is needed to read your invitation. It records nothing.',
};

const PAUSED = 'A call or another app may have it. End that, and the picture comes back.';

/** @typedef {keyof typeof TITLES} CameraProblem */
/** @typedef {keyof typeof NEEDED} Subject */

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
        title={TITLES[problem]}
        detail={steps ?? (problem === 'paused' ? PAUSED : NEEDED[subject])}
      >
        {children}
      </Message>
    </View>
  );
}

const styles = StyleSheet.create({ cover: { flex: 1, backgroundColor: INK } });
