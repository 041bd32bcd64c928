import { useEffect, useMemo } from 'react';
import { Button } from '../../component/base/Button.js';
import { Message } from '../../component/base/Message.js';
import { Text } from '../../component/base/Text.js';
import { t } from '../../component/language/language.js';
import { useAppSelector, useAppStore } from '../../redux/hooks.js';
import { catchUpAll } from '../../redux/list/follow.js';
import {
  dismissConflicts,
  selectHistoryMixesDoors,
  selectHistoryView,
  selectListedHistory,
  selectListedOthers,
} from '../../redux/scan/history.js';
import { selectOthersProgress } from '../../redux/scan/othersConflicts.js';
import { RowList } from './RowList.js';
import { othersRow, ownRow } from './rows.js';

/** @param {import('./rows.js').Row} row */
const urgencyOf = ({ conflict }) => (conflict === 'turned_away' ? 1 : 0);

/** @param {import('../shared/routes.js').ScreenProps} props */
export function Conflicts({ navigation }) {
  const store = useAppStore();
  const { query } = useAppSelector(selectHistoryView);
  const own = useAppSelector(selectListedHistory);
  const others = useAppSelector(selectListedOthers);
  const progress = useAppSelector(selectOthersProgress);
  const withDoors = useAppSelector(selectHistoryMixesDoors);
  useEffect(() => void catchUpAll(store), [store]);

  const rows = useMemo(
    () =>
      [
        ...own.map((scan) => ownRow(scan, withDoors)),
        ...others.map((other) => othersRow(other, withDoors)),
      ].sort((a, b) => urgencyOf(b) - urgencyOf(a)),
    [own, others, withDoors],
  );

  /** @param {string} id */
  function open(id) {
    const conflict = others.find(({ scanId }) => scanId === id);
    if (conflict) navigation.navigate('ConflictDetail', { conflict });
    else navigation.navigate('ScanDetail', { id });
  }

  if (rows.length === 0) {
    if (progress === 'loading') return <Message title={t('history.askingTheServer')} />;
    if (progress === 'failed') {
      return (
        <Message
          icon="cloud-off-outline"
          title={t('history.noneOnPhone')}
          detail={t('history.otherPhonesConflicts')}
        />
      );
    }
    return (
      <Message
        icon="flag-outline"
        title={query.trim() ? t('history.noConflictsMatch') : t('history.noConflicts')}
        detail={t('history.conflictScanOn')}
      />
    );
  }
  const onBanner = own.filter(({ dismissed }) => !dismissed).map(({ id }) => id);
  // At the foot, so that the banner is not cleared before its conflicts have been in view.
  const footer = (
    <>
      {progress === 'failed' && <Text tone="muted">{t('history.otherPhonesConflicts')}</Text>}
      {onBanner.length > 0 && (
        <Button
          testID="dismiss-conflicts"
          icon="check-bold"
          label={t('history.markCountConflicts', { count: onBanner.length })}
          onPress={() => dismissConflicts(store, onBanner)}
        />
      )}
    </>
  );
  return <RowList rows={rows} onOpen={open} footer={footer} />;
}
