import { useState } from 'react';
import { Button } from '../../component/base/Button.js';
import { Prompt } from '../../component/base/Prompt.js';
import { t } from '../../component/language/language.js';
import { useAppSelector, useAppStore } from '../../redux/hooks.js';
import { undoScan } from '../../redux/scan/writer.js';
import { selectScan } from '../../redux/scan/selectors.js';

const failures = () => ({
  too_late: {
    title: t('detail.tooLateUndo'),
    detail: t('detail.tenMinutesPassed'),
  },
  refused: {
    title: t('detail.thereNoCheckin'),
    detail: t('detail.notRecordedAsCheckIn'),
  },
});

/** @param {{scanId: string, onDone: () => void}} props */
export function UndoPrompt({ scanId, onDone }) {
  const store = useAppStore();
  const isExit = useAppSelector((state) => selectScan(state, scanId)?.direction === 'out');
  const [step, setStep] = useState(
    /** @type {'asking' | keyof ReturnType<typeof failures>} */ ('asking'),
  );

  async function undo() {
    const result = await undoScan(store, scanId);
    if (result === 'done') onDone();
    else setStep(result);
  }

  if (step !== 'asking') {
    return (
      <Prompt {...failures()[step]}>
        <Button label={t('common.back')} onPress={onDone} />
      </Prompt>
    );
  }
  return (
    <Prompt
      title={isExit ? t('detail.undoThisExit') : t('detail.undoThisCheckin')}
      detail={isExit ? t('detail.countsAsInside') : t('detail.ticketCanThen')}
      final={{ testID: 'confirm-undo', label: t('detail.yesUndo'), onPress: undo }}
    >
      <Button label={t('common.cancel')} onPress={onDone} />
    </Prompt>
  );
}
