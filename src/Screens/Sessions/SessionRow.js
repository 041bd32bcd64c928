import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { isolate } from '../../../languages/translator.js';
import { formatSpan } from '../../component/base/format.js';
import { Icon } from '../../component/base/Icon.js';
import { Tag } from '../../component/base/Tag.js';
import { Text } from '../../component/base/Text.js';
import { Touchable } from '../../component/base/Touchable.js';
import { t } from '../../component/language/language.js';
import { GUTTER, RADIUS, themedStyles } from '../../component/theme/theme.js';
import { Readiness } from './Readiness.js';

/** @import {SessionStatus} from '../../../rules/sessionStatus.js' */

/** @type {() => Record<SessionStatus, import('../../component/base/Tag.js').TagProps>} */
const statusTags = () => ({
  open: { label: t('sessions.open'), icon: 'door-open', tone: 'good' },
  scheduled: { label: t('sessions.scheduled'), icon: 'clock-outline', tone: 'muted' },
  closed: { label: t('sessions.closed'), icon: 'door-closed-lock', tone: 'muted' },
});

/**
 * @param {object} props
 * @param {import('../../../rules/api.js').Assignment} props.assignment
 * @param {SessionStatus} props.status
 * @param {number} props.now
 * @param {boolean} props.active This phone is scanning at it.
 * @param {boolean} props.opening Its ticket list is on the way.
 * @param {() => void} props.onPress
 */
export function SessionRow({ assignment, status, now, active, opening, onPress }) {
  const styles = useStyles();
  const { session, event, isLead } = assignment;
  const open = status === 'open';
  const hours = formatSpan(session.opensAt, session.closesAt, event.timezone, now);
  return (
    <Touchable
      testID={`session-${session.id}`}
      disabled={!open}
      aria-busy={opening}
      onPress={onPress}
      style={[styles.row, open && styles.open, active && styles.active]}
    >
      <View style={styles.words}>
        <Text variant="title" tone={open ? 'text' : 'muted'}>
          {session.doorLabel}
        </Text>
        <Text tone={open ? 'text' : 'muted'}>{event.name}</Text>
        <Text variant="detail" tone="muted">
          {event.venueLabel ? `${event.venueLabel} · ${hours}` : hours}
        </Text>
        {!!session.admits?.length && (
          <Text variant="detail" tone="muted">
            {t('sessions.onlyForTypes', { types: session.admits.map(isolate).join(', ') })}
          </Text>
        )}
        <View style={styles.tags}>
          <Tag {...statusTags()[status]} />
          {session.exit && (
            <Tag label={t('sessions.exitScansGuests')} icon="exit-run" tone="exit" />
          )}
          {isLead && <Tag label={t('common.lead')} icon="flag-outline" tone="muted" />}
          {active && <Tag label={t('sessions.scanningHere')} icon="line-scan" tone="text" />}
        </View>
        {status !== 'closed' && <Readiness assignment={assignment} now={now} />}
      </View>
      {opening ? <ActivityIndicator aria-hidden /> : open && <Icon name="arrow-right" />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: GUTTER - 2,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.wash,
  },
  open: { backgroundColor: colors.wash },
  active: { borderColor: colors.text },
  words: { flex: 1, gap: 2 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, marginTop: 8 },
}));
