import { StyleSheet } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Message } from '../../component/base/Message.js';
import { t } from '../../component/language/language.js';
import { OnInk } from '../../component/theme/Themed.js';

/** @type {() => Record<'loading' | 'unreadable' | 'too_new' | 'other_tab' | 'failed', Parameters<typeof Message>[0]>} */
const stages = () => ({
  loading: { title: t('starting.starting') },
  unreadable: {
    icon: 'database-alert-outline',
    title: t('starting.phoneSavedScans'),
    detail: t('starting.nothingDeletedFree'),
  },
  too_new: {
    icon: 'update',
    title: t('starting.updateTheApp'),
    detail: t('starting.newerVersionSaved'),
  },
  failed: { icon: 'alert', title: t('starting.screenFailed'), detail: t('starting.scansAreSafe') },
  other_tab: {
    icon: 'tab',
    title: t('starting.scannerOpenIn'),
    detail: t('starting.goOnScanning'),
  },
});

/**
 * What shows until the stored data is in hand, and in place of a screen that failed.
 * @param {{stage: keyof ReturnType<typeof stages>, onRetry?: () => void}} props
 */
export function Starting({ stage, onRetry }) {
  return (
    <OnInk style={styles.screen}>
      <Message {...stages()[stage]}>
        {stage === 'unreadable' && onRetry && (
          <Button kind="main" label={t('common.tryAgain')} onPress={onRetry} />
        )}
        {stage === 'failed' && onRetry && (
          <Button testID="go-on" kind="main" label={t('starting.goOn')} onPress={onRetry} />
        )}
      </Message>
    </OnInk>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
