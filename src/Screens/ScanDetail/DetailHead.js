import { StyleSheet, View } from 'react-native';
import { Button } from '../../component/base/Button.js';
import { Notice } from '../../component/base/Notice.js';
import { Text } from '../../component/base/Text.js';
import { t } from '../../component/language/language.js';
import { ResultMark } from '../../component/scan/ResultMark.js';
import { selectNow } from '../../redux/connection/state.js';
import { useAppSelector } from '../../redux/hooks.js';
import { explainConflict } from '../shared/conflictWords.js';

/**
 * @param {{name: string, look: import('../../component/scan/results.js').Look, timezone: string,
 *   disagreement: import('../shared/conflictWords.js').Disagreement | null, isSettled: boolean,
 *   onSettle?: () => void}} props
 */
export function DetailHead({ name, look, disagreement, isSettled, onSettle, timezone }) {
  const now = useAppSelector(selectNow);
  return (
    <>
      <View style={styles.head}>
        <ResultMark look={look} />
        <Text role="heading" variant="heading" style={styles.name}>
          {name}
        </Text>
      </View>
      {disagreement && (
        <Notice
          tone="conflict"
          title={t('detail.forLeadFollow')}
          detail={explainConflict(disagreement, timezone, now)}
        >
          {onSettle && (
            <Button
              testID="settle"
              icon="check-bold"
              label={t('detail.markSettled')}
              onPress={onSettle}
            />
          )}
        </Notice>
      )}
      {isSettled && (
        <Notice tone="good" title={t('detail.settled')} detail={t('detail.scanConflictNothing')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  name: { flex: 1 },
});
