import { View } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { formatTime } from '../../component/base/format.js';
import { Tag } from '../../component/base/Tag.js';
import { Text } from '../../component/base/Text.js';
import { useIsStable } from '../../component/base/useIsStable.js';
import { t } from '../../component/language/language.js';
import { lookOf, noteLine } from '../../component/scan/results.js';
import { GUTTER, themedStyles } from '../../component/theme/theme.js';
import { selectNow } from '../../redux/connection/state.js';
import { selectAssignment } from '../../redux/door/selectors.js';
import { useAppSelector, useAppStore } from '../../redux/hooks.js';
import { selectSearchUndo } from '../../redux/scan/options.js';
import { undoScan } from '../../redux/scan/writer.js';
import { guestName } from '../shared/scanWords.js';

/** @import {Guest} from '../../redux/list/guests.js' */
/** @import {TagProps} from '../../component/base/Tag.js' */
/** @typedef {{exit?: boolean, reentry?: boolean}} Door */

/** @param {{guest: Guest, onAdmit: (code: string) => void}} props */
export function GuestRow({ guest, onAdmit }) {
  const styles = useStyles();
  const store = useAppStore();
  const now = useAppSelector(selectNow);
  const timezone = useAppSelector((state) => selectAssignment(state)?.event.timezone);
  const door = useAppSelector((state) => selectAssignment(state)?.session) ?? {};
  const { code, codeEnd, holderName, ticketType, buyerName, order, note, erased } = guest;
  const undoes = useAppSelector((state) => selectSearchUndo(state, code));
  // Another door's check-in can move a different guest under the finger, and Undo takes Admit's place.
  const isStable = useIsStable(`${code} ${undoes}`, { atFirst: true });
  const name = guestName({ holderName, erased });
  const action = actionFor(guest, door, name);

  return (
    <View testID="guest-row" style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="detail" tone="muted">
          {[ticketType, `…${codeEnd}`].filter(Boolean).join(' · ')}
        </Text>
        {!!buyerName && buyerName !== holderName && (
          <Text variant="detail" tone="muted">
            {t('find.boughtByName', { name: buyerName })}
          </Text>
        )}
        {!!order && (
          <Text variant="detail" tone="muted">
            {t('find.order', { order })}
          </Text>
        )}
        {!!note && <Text variant="label">{noteLine(note)}</Text>}
        {tagsOf(guest, door, (at) => formatTime(at, timezone, now)).map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </View>
      {undoes && (
        <Button
          testID="guest-undo"
          label={t('common.undo')}
          spoken={t('choice.undoName', { name })}
          disabled={!isStable}
          onPress={() => undoScan(store, undoes)}
        />
      )}
      {action && (
        <Button
          testID="guest-admit"
          {...action}
          disabled={!isStable}
          onPress={() => onAdmit(code)}
        />
      )}
    </View>
  );
}

/**
 * A guest who is in cannot be scanned again: the row says all that a Duplicate would. A rejected one can be
 * checked, since the server may know better than this phone's list.
 * @param {Guest} guest
 * @param {Door} door
 * @param {string} name
 * @returns {{kind: 'main' | 'plain', label: string, spoken: string} | null}
 */
function actionFor({ ruling: { outcome }, inside }, { exit }, name) {
  if (exit)
    return {
      kind: inside ? 'main' : 'plain',
      label: t('find.letOut'),
      spoken: t('common.letOutName', { name }),
    };
  if (outcome === 'admitted')
    return { kind: 'main', label: t('find.admit'), spoken: t('common.admitName', { name }) };
  if (outcome === 'duplicate') return null;
  return { kind: 'plain', label: t('find.check'), spoken: t('common.checkName', { name }) };
}

/**
 * @param {Guest} guest
 * @param {Door} door
 * @param {(at: number) => string} time
 * @returns {TagProps[]}
 */
function tagsOf({ ruling: { outcome, reason }, partySize, inside, entry }, door, time) {
  /** @type {TagProps[]} */
  const tags = [];
  const isRejected = outcome !== 'admitted' && outcome !== 'duplicate';
  if (isRejected) {
    const { word, icon } = lookOf(outcome, reason);
    tags.push({ label: word(), icon, tone: 'danger' });
  }
  if (partySize > 1) {
    const label = entry
      ? t('common.insideTotalIn', { inside, total: partySize })
      : t('common.partyOfSize', { size: partySize });
    tags.push({ label, icon: 'account-multiple', tone: inside > 0 ? 'good' : 'text' });
  }
  if (!entry) {
    const label = door.exit ? t('common.notKnownInside') : t('find.notArrived');
    return isRejected ? tags : [...tags, { label, icon: 'clock-outline', tone: 'muted' }];
  }
  const at = time(entry.at);
  if (entry.direction === 'out') {
    const label =
      partySize > 1
        ? t('find.countLeftAt', { count: entry.people, time: at })
        : t('find.leftAtTime', { time: at });
    return [...tags, { label, icon: 'exit-run', tone: 'muted' }];
  }
  let label = t('find.inSinceTime', { time: at, door: entry.doorLabel ?? '' });
  if (door.reentry) label = t('find.lastHereAt', { time: at });
  else if (partySize > 1) label = t('find.countCameIn', { count: entry.people, time: at });
  else if (entry.doorLabel === null) label = t('find.inSinceTimeOn', { time: at });
  return [...tags, { label, icon: 'check-bold', tone: partySize > 1 ? 'muted' : 'good' }];
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  words: { flexGrow: 1, flexBasis: 180, gap: 2 },
}));
