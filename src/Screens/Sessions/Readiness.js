import { StyleSheet, View } from 'react-native';
import { LIST_LEAD_TIME } from '../../../rules/limits.js';
import { trustPageOf } from '../../../rules/privateAddress.js';
import { formatTime } from '../../component/base/format.js';
import { Tag } from '../../component/base/Tag.js';
import { Text } from '../../component/base/Text.js';
import { useAppSelector } from '../../redux/hooks.js';
import { selectListReadiness } from '../../redux/list/selectors.js';
import { OWN_SERVER } from '../shared/ownServer';
import { useAppStored } from './useAppStored';

const LIST_MISSING = {
  coming: 'The ticket list is on its way. Keep the app open.',
  unreachable:
    'This phone has no ticket list yet. Open the app again with a network before the door opens.',
  not_saved:
    'This phone could not store the ticket list. Free some storage, and open the app again.',
};
const APP_COMING = 'The browser is still storing the app. Keep this page open.';
const TRUST_PAGE = OWN_SERVER && trustPageOf(OWN_SERVER);
const APP_MISSING = TRUST_PAGE
  ? `This browser has not stored the app. Open ${TRUST_PAGE} once, then open the app again.`
  : 'This browser has not stored the app. Open it again with a network, outside private browsing.';

/**
 * Whether a door that has yet to open could start with no network, and if not, what is missing.
 * @param {{assignment: import('../../../rules/api.js').Assignment, now: number}} props
 */
export function Readiness({ assignment, now }) {
  const { session, event } = assignment;
  const list = useAppSelector((state) => selectListReadiness(state, assignment));
  const appStored = useAppStored();
  const from = formatTime(Date.parse(session.opensAt) - LIST_LEAD_TIME, event.timezone, now);
  const missing = [
    list === 'too_early'
      ? `The ticket list comes from ${from}. Open the app again with a network after that.`
      : list !== 'stored' && LIST_MISSING[list],
    !appStored && (appStored === null ? APP_COMING : APP_MISSING),
  ].filter((words) => words !== false);

  return (
    <View testID="readiness" style={styles.readiness}>
      {missing.length === 0 ? (
        <Tag label="Ticket list ready" icon="check-bold" tone="good" />
      ) : (
        <Tag label="Not ready to work offline" icon="alert-circle" tone="warning" />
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
