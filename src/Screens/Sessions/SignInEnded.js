import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Prompt } from '../../component/base/Prompt.js';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { removeMyData } from '../../redux/account/leave.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { selectQueueSize } from '../../redux/scan/selectors.js';
import { AccountNotice } from '../shared/AccountNotice.js';

/** Stands in for the sessions. Someone who cannot sign in again can still clear this phone. */
export function SignInEnded() {
  const dispatch = useAppDispatch();
  const queued = useAppSelector(selectQueueSize);
  const [removing, setRemoving] = useState(false);
  const unsent = queued ? ' Unsent scans stay until someone of the event syncs them.' : '';
  return (
    <>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.page}>
        <AccountNotice>
          <Button
            testID="remove-data"
            label="Remove my data from this phone"
            onPress={() => setRemoving(true)}
          />
        </AccountNotice>
      </ScrollView>
      {removing && (
        <Prompt
          title="Remove your data from this phone?"
          detail={`Your name and your scans go from this phone only. It does not delete your account.${unsent}`}
          final={{
            testID: 'confirm-remove',
            label: 'Yes, remove my data',
            onPress: () => dispatch(removeMyData()),
          }}
        >
          <Button label="Cancel" onPress={() => setRemoving(false)} />
        </Prompt>
      )}
    </>
  );
}

const styles = StyleSheet.create({ scroll: { flex: 1 }, page: { ...COLUMN, padding: GUTTER } });
