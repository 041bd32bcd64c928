import { View } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { formatTime } from '../../component/base/format.js';
import { Tag } from '../../component/base/Tag.js';
import { Text } from '../../component/base/Text.js';
import { useSettled } from '../../component/base/useSettled.js';
import { lookOf, noteLine } from '../../component/scan/results.js';
import { GUTTER, themedStyles } from '../../component/theme/theme.js';
import { selectNow } from '../../redux/connection/state.js';
import { selectAssignment } from '../../redux/door/selectors.js';
import { useAppSelector } from '../../redux/hooks.js';
import { NO_NAME } from '../shared/scanWords.js';

/** @import {Guest} from '../../redux/list/guests.js' */
/** @import {TagProps} from '../../component/base/Tag.js' */
/** @typedef {{exit?: boolean, reentry?: boolean}} Door */

/** @param {{guest: Guest, onAdmit: (code: string) => void}} props */
export function GuestRow({ guest, onAdmit }) {
  const styles = useStyles();
  const now = useAppSelector(selectNow);
  const timezone = useAppSelector((state) => selectAssignment(state)?.event.timezone);
  const door = useAppSelector((state) => selectAssignment(state)?.session) ?? {};
  const { code, codeEnd, holderName, ticketType, buyerName, order, note, erased } = guest;
  // Another door's check-in or a late sale can move a different guest under the finger.
  const settled = useSettled(code, { atFirst: true });
  const name = erased ? 'Erased guest' : holderName || NO_NAME;
  const action = actionFor(guest, door, name);

  return (
    <View testID="guest-row" style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="detail" tone="muted">
          {[ticketType, `…${codeEnd}`].filter(Boolean).join(' · ')}
        </Text>
        {!!buyerName && buyerName !== holderName && (
          <Text variant="detail" tone="muted">{`Bought by ${buyerName}`}</Text>
        )}
        {!!order && <Text variant="detail" tone="muted">{`Order ${order}`}</Text>}
        {!!note && <Text variant="label">{noteLine(note)}</Text>}
        {tagsOf(guest, door, (at) => formatTime(at, timezone, now)).map((tag) => (
          <Tag key={tag.label} {...tag} />
        ))}
      </View>
      {action && (
        <Button
          testID="guest-admit"
          {...action}
          disabled={!settled}
          onPress={() => onAdmit(code)}
        />
      )}
    </View>
  );
}

/**
 * A guest who is in has no button: the row says all that a Duplicate would. A rejected one can be
 * checked, since the server may know better than this phone's list.
 * @param {Guest} guest
 * @param {Door} door
 * @param {string} name
 * @returns {{kind: 'main' | 'plain', label: string, spoken: string} | null}
 */
function actionFor({ ruling: { outcome }, inside }, { exit }, name) {
  if (exit) return { kind: inside ? 'main' : 'plain', label: 'Let out', spoken: `Let out ${name}` };
  if (outcome === 'admitted') return { kind: 'main', label: 'Admit', spoken: `Admit ${name}` };
  if (outcome === 'duplicate') return null;
  return { kind: 'plain', label: 'Check', spoken: `Check ${name}` };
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
    tags.push({ label: word, icon, tone: 'danger' });
  }
  if (partySize > 1) {
    const label = entry ? `${inside} of ${partySize} in` : `Party of ${partySize}`;
    tags.push({ label, icon: 'account-multiple', tone: inside > 0 ? 'good' : 'text' });
  }
  if (!entry) {
    const label = door.exit ? 'Not known to be inside' : 'Not arrived';
    return isRejected ? tags : [...tags, { label, icon: 'clock-outline', tone: 'muted' }];
  }
  const at = time(entry.at);
  if (entry.direction === 'out') {
    const label = partySize > 1 ? `${entry.people} left at ${at}` : `Left at ${at}`;
    return [...tags, { label, icon: 'exit-run', tone: 'muted' }];
  }
  let label = `In since ${at} at ${entry.doorLabel}`;
  if (door.reentry) label = `Last here at ${at}`;
  else if (partySize > 1) label = `${entry.people} came in at ${at}`;
  else if (entry.doorLabel === null) label = `In since ${at} on the ticketing platform`;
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
