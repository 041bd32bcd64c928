import { View } from 'react-native';
import { formatSpan } from '../../component/base/format.js';
import { Tag } from '../../component/base/Tag.js';
import { Text } from '../../component/base/Text.js';
import { t } from '../../component/language/language.js';
import { themedStyles } from '../../component/theme/theme.js';
import { selectNow } from '../../redux/connection/state.js';
import { useAppSelector } from '../../redux/hooks.js';
import { Fold } from '../../component/base/Fold.js';

/** More would push the name field off a small screen. The line about all events takes the room of one. */
const DOORS_SHOWN = 2;

/**
 * @param {object} props
 * @param {import('../../../rules/api.js').OpenOffer | null} props.offer
 * @param {string | null} props.server Named where no address bar shows it.
 */
export function OfferedDoors({ offer, server }) {
  const styles = useStyles();
  const now = useAppSelector(selectNow);
  const doors =
    offer?.doors.map(({ sessionId, doorLabel, eventName, opensAt, closesAt, timezone }) => (
      <View key={sessionId} testID="invited-door" style={styles.door}>
        <Text variant="title">{doorLabel}</Text>
        <Text>{eventName}</Text>
        <Text variant="detail" tone="muted">
          {formatSpan(opensAt, closesAt, timezone, now)}
        </Text>
        {offer.isLead && <Tag label={t('common.lead')} icon="flag-outline" tone="muted" />}
      </View>
    )) ?? [];
  const shown = offer?.allEvents ? DOORS_SHOWN - 1 : DOORS_SHOWN;
  return (
    <>
      {offer?.allEvents && <Text testID="invited-to-all">{t('invitation.allEvents')}</Text>}
      {doors.slice(0, shown)}
      {doors.length > shown && (
        <Fold
          testID="more-doors"
          label={t('invitation.moreDoors', { doors: doors.length - shown })}
        >
          {doors.slice(shown)}
        </Fold>
      )}
      {server && (
        <Text variant="detail" tone="muted">
          {t('invitation.serverAddress', { address: server.replace(/^\w+:\/\//, '') })}
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  door: { gap: 2, paddingBottom: 12, borderBottomWidth: 1, borderColor: colors.line },
}));
