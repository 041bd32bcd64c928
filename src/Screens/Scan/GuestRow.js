import { View } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { formatTime } from '../../component/base/format.js';
import { Tag } from '../../component/base/Tag.js';
import { Text } from '../../component/base/Text.js';
import { useSettled } from '../../component/base/useSettled.js';
import { lookOf, noteLine, whereOf } from '../../component/scan/results.js';
import { GUTTER, themedStyles } from '../../component/theme/theme.js';
import { selectNow } from '../../redux/connection/state.js';
import { selectAssignment } from '../../redux/door/selectors.js';
import { useAppSelector } from '../../redux/hooks.js';
import { NO_NAME } from '../shared/scanWords.js';

/** @typedef {ReturnType<typeof import('../../redux/hooks.js').useGuests>['guests'][number]} Guest */

/** @param {{guest: Guest, onAdmit: (code: string) => void}} props */
export function GuestRow({ guest, onAdmit }) {
  const styles = useStyles();
  const now = useAppSelector(selectNow);
  const timezone = useAppSelector((state) => selectAssignment(state)?.event.timezone);
  const { code, codeEnd, holderName, ticketType, note, entry, ruling } = guest;
  // Another door's check-in or a late sale can move a different guest under the finger.
  const settled = useSettled(code, { atFirst: true });
  const name = holderName || NO_NAME;
  const admissible = ruling.outcome === 'admitted';
  const rejection =
    !admissible && ruling.outcome !== 'duplicate' && lookOf(ruling.outcome, ruling.reason);
  const label = admissible ? 'Admit' : 'Check';

  return (
    <View testID="guest-row" style={styles.row}>
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        <Text variant="detail" tone="muted">
          {[ticketType, `…${codeEnd}`].filter(Boolean).join(' · ')}
        </Text>
        {!!note && <Text variant="label">{noteLine(note)}</Text>}
        {rejection && <Tag label={rejection.word} icon={rejection.icon} tone="danger" />}
        {entry && (
          <Tag
            label={`In since ${formatTime(entry.at, timezone, now)} ${whereOf(entry)}`}
            icon="check-bold"
            tone="good"
          />
        )}
        {admissible && <Tag label="Not arrived" icon="clock-outline" tone="muted" />}
      </View>
      <Button
        testID="guest-admit"
        kind={admissible ? 'main' : 'plain'}
        label={label}
        spoken={`${label} ${name}`}
        disabled={!settled}
        onPress={() => onAdmit(code)}
      />
    </View>
  );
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
