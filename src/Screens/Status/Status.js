import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { t } from '../../component/language/language.js';
import { COLUMN, GUTTER } from '../../component/theme/theme.js';
import { selectAccount } from '../../redux/connection/user.js';
import { selectAssignment } from '../../redux/door/selectors.js';
import { useAppSelector, useAppStore } from '../../redux/hooks.js';
import { catchUpAll } from '../../redux/list/follow.js';
import { AccountNotice } from '../shared/AccountNotice.js';
import { Language } from '../shared/Language.js';
import { useIsCurrentTab } from '../shared/routes.js';
import { LeavePrompt } from './LeavePrompt.js';
import { Section } from './Section.js';
import { GuestCounts, SessionCounts } from './SessionCounts.js';
import { ThisPhone } from './ThisPhone.js';
import { useLeaving } from './useLeaving.js';

/** @param {import('../shared/routes.js').ScreenProps} props */
export function Status({ navigation }) {
  const store = useAppStore();
  const { user, deleting } = useAppSelector(selectAccount);
  const atDoor = useAppSelector((state) => selectAssignment(state) !== null);
  const leaving = useLeaving();
  useFocusEffect(useCallback(() => void catchUpAll(store), [store]));
  if (!useIsCurrentTab() || !user) return null;

  return (
    <>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.page}>
        <AccountNotice />
        <ThisPhone />
        <GuestCounts />
        <SessionCounts navigation={navigation} />
        <Section title={t('status.language')}>
          <Language />
        </Section>
        <Section
          title={user.displayName}
          detail={user.invited ? t('status.signedInBy') : user.email}
        >
          {atDoor && (
            <Button
              testID="end-session"
              icon="door-closed"
              label={t('status.endSession')}
              disabled={deleting}
              onPress={() => leaving.begin('end')}
            />
          )}
          <Button
            testID="sign-out"
            icon="logout"
            label={t('status.signOut')}
            disabled={deleting}
            onPress={() => leaving.begin('signOut')}
          />
          <Button
            testID="delete-data"
            kind="danger"
            icon="delete-outline"
            label={t('status.deleteMyData')}
            disabled={deleting}
            onPress={() => leaving.begin('delete')}
          />
        </Section>
      </ScrollView>
      <LeavePrompt leaving={leaving} />
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  page: { ...COLUMN, gap: 28, padding: GUTTER },
});
