import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { INK, SIGNALS, WHITE } from '../theme/theme.js';

const NOTCH = 16;

/** The app icon's ticket, for an ink ground. */
export function Logo() {
  return (
    <View style={styles.ticket}>
      <View style={styles.notch} />
      <Icon name="check-bold" size={44} color={SIGNALS.admit.fill} />
      <View style={styles.notch} />
    </View>
  );
}

const styles = StyleSheet.create({
  ticket: {
    width: 78,
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: 10,
    borderRadius: 7,
    backgroundColor: WHITE,
  },
  notch: {
    width: NOTCH,
    height: NOTCH,
    marginHorizontal: -NOTCH / 2,
    borderRadius: NOTCH / 2,
    backgroundColor: INK,
  },
});
