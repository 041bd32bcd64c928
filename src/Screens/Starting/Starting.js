import { StyleSheet } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Message } from '../../component/base/Message.js';
import { OnInk } from '../../component/theme/Themed.js';

/** @satisfies {Record<string, Parameters<typeof Message>[0]>} */
const STAGES = {
  loading: { title: 'Starting…' },
  unreadable: {
    icon: 'database-alert-outline',
    title: 'This phone’s saved scans could not be read',
    detail: 'Nothing has been deleted. Free some storage or restart the phone, then try again.',
  },
  too_new: {
    icon: 'update',
    title: 'Update the app',
    detail: 'A newer version saved the scans on this phone. They are safe, and it can open them.',
  },
  other_tab: {
    icon: 'tab',
    title: 'The scanner is open in another tab',
    detail: 'Go on scanning there, or close that tab and this one takes over.',
  },
};

/**
 * What shows until the stored data is in hand.
 * @param {{stage: keyof typeof STAGES, onRetry?: () => void}} props
 */
export function Starting({ stage, onRetry }) {
  return (
    <OnInk style={styles.screen}>
      <Message {...STAGES[stage]}>
        {stage === 'unreadable' && onRetry && (
          <Button kind="main" label="Try again" onPress={onRetry} />
        )}
      </Message>
    </OnInk>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
