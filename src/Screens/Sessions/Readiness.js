import { StyleSheet, View } from 'react-native';
import { LIST_LEAD_TIME } from '../../../rules/limits.js';
import { trustPageOf } from '../../../rules/privateAddress.js';
import { formatTime } from '../../component/base/format.js';
import { Tag } from '../../component/base/Tag.js';
import { Text } from '../../component/base/Text.js';
import { t } from '../../component/language/language.js';
import { useAppSelector } from '../../redux/hooks.js';
import { selectListReadiness } from '../../redux/list/selectors.js';
import { OWN_SERVER } from '../shared/ownServer';
import { useAppStored } from './useAppStored';

const whyNoList = () => ({
  coming: t('sessions.ticketListOn'),
  unreachable: t('sessions.phoneNoTicket'),
  not_saved: t('sessions.phoneCouldNot'),
});
const TRUST_PAGE = OWN_SERVER && trustPageOf(OWN_SERVER);
const appMissing = () =>
  TRUST_PAGE
    ? t('sessions.browserNotStored', { address: TRUST_PAGE })
    : t('sessions.browserNotStoredApp');

/**
 * Whether a door could start with no network, and if not, what is missing.
 * @param {{assignment: import('../../../rules/api.js').Assignment, now: number}} props
 */
export function Readiness({ assignment, now }) {
  const { session, event } = assignment;
  const list = useAppSelector((state) => selectListReadiness(state, assignment));
  const appStored = useAppStored();
  const from = formatTime(Date.parse(session.opensAt) - LIST_LEAD_TIME, event.timezone, now);
  const missing = [
    list === 'too_early'
      ? t('sessions.ticketListComes', { time: from })
      : list !== 'stored' && whyNoList()[list],
    !appStored && (appStored === null ? t('sessions.browserStillStoring') : appMissing()),
  ].filter((words) => words !== false);

  return (
    <View testID="readiness" style={styles.readiness}>
      {missing.length === 0 ? (
        <Tag label={t('sessions.ticketListReady')} icon="check-bold" tone="good" />
      ) : (
        <Tag label={t('sessions.notReadyWork')} icon="alert-circle" tone="warning" />
      )}
      {missing.map((words) => (
        <Text key={words} variant="detail">
          {words}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ readiness: { gap: 2, marginTop: 4 } });
