import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Prompt } from '../../component/base/Prompt.js';
import { sentences, t } from '../../component/language/language.js';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { removeMyData } from '../../redux/account/leave.js';
import { useAppStore, useAppSelector } from '../../redux/hooks.js';
import { selectQueueSize } from '../../redux/scan/selectors.js';
import { AccountNotice } from '../shared/AccountNotice.js';

/** Stands in for the sessions. Someone who cannot sign in again can still clear this phone. */
export function SignInEnded() {
  const store = useAppStore();
  const queued = useAppSelector(selectQueueSize);
  const [removing, setRemoving] = useState(false);
  const unsent = queued > 0 && t('leave.unsentScansStay');
  return (
    <>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.page}>
        <AccountNotice>
          <Button
            testID="remove-data"
            label={t('leave.removeMyData')}
            onPress={() => setRemoving(true)}
          />
        </AccountNotice>
      </ScrollView>
      {removing && (
        <Prompt
          title={t('leave.removeDataFrom')}
          detail={sentences(t('leave.nameScansGo'), unsent)}
          final={{
            testID: 'confirm-remove',
            label: t('leave.yesRemoveMy'),
            onPress: () => removeMyData(store),
          }}
        >
          <Button label={t('common.cancel')} onPress={() => setRemoving(false)} />
        </Prompt>
      )}
    </>
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 }, page: { ...COLUMN, padding: GUTTER } });
