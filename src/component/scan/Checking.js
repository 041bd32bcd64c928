import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Text } from '../base/Text.js';
import { t } from '../language/language.js';
import { BAR_SCALE, GUTTER, RADIUS, themedStyles } from '../theme/theme.js';

/** Most answers come sooner, and a flash before every card would tire the eye. */
const QUIET_FOR = 350;

/** Shows that the server is being asked, once it has been slow to answer. */
export function Checking() {
  const styles = useStyles();
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), QUIET_FOR);
    return () => clearTimeout(timer);
  }, []);
  return (
    slow && (
      <View role="status" style={styles.pill}>
        <ActivityIndicator aria-hidden size={20} />
        <Text variant="heading" maxFontSizeMultiplier={BAR_SCALE}>
          {t('common.checking')}
        </Text>
      </View>
    )
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 12,
    margin: 8,
    padding: GUTTER,
    borderRadius: RADIUS,
    backgroundColor: colors.wash,
  },
}));
