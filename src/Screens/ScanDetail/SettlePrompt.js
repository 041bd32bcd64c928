import { useState } from 'react';
import { Button } from '../../component/base/Button.js';
import { Prompt } from '../../component/base/Prompt.js';
import { t } from '../../component/language/language.js';
import { useAppStore } from '../../redux/hooks.js';
import { settleConflict } from '../../redux/sync/loop.js';

/** @param {{scanId: string, onDone: () => void}} props */
export function SettlePrompt({ scanId, onDone }) {
  const store = useAppStore();
  const [failure, setFailure] = useState(
    /** @type {Awaited<ReturnType<typeof settleConflict>>} */ (null),
  );

  async function settle() {
    const failed = await settleConflict(store, scanId);
    if (failed) setFailure(failed);
    else onDone();
  }

  if (failure) {
    const isRefusal = failure === 'refused' || failure === 'forbidden';
    return (
      <Prompt
        title={t('detail.notSettledYet')}
        detail={isRefusal ? t('common.notTheNetwork') : t('detail.needsServerTry')}
      >
        <Button label={t('common.back')} onPress={onDone} />
      </Prompt>
    );
  }
  return (
    <Prompt
      title={t('detail.markAsSettled')}
      detail={t('detail.noPhoneWill')}
      final={{ testID: 'confirm-settle', label: t('detail.yesSettled'), onPress: settle }}
    >
      <Button label={t('common.cancel')} onPress={onDone} />
    </Prompt>
  );
}
