import { useState } from 'react';
import { Button } from '../../component/base/Button.js';
import { Prompt } from '../../component/base/Prompt.js';
import { useAppDispatch } from '../../redux/hooks.js';
import { undoScan } from '../../redux/scan/writer.js';

const FAILURES = {
  too_late: {
    title: 'It is too late to undo',
    detail: 'Ten minutes have passed. Your organizer can still undo it.',
  },
  refused: {
    title: 'There is no check-in to undo',
    detail: 'The server did not record this scan as one.',
  },
};

/** @param {{scanId: string, onDone: () => void}} props */
export function UndoPrompt({ scanId, onDone }) {
  const dispatch = useAppDispatch();
  const [step, setStep] = useState(/** @type {'asking' | keyof typeof FAILURES} */ ('asking'));

  async function undo() {
    const result = await dispatch(undoScan(scanId));
    if (result === 'done') onDone();
    else setStep(result);
  }

  if (step !== 'asking') {
    return (
      <Prompt {...FAILURES[step]}>
        <Button label="Back" onPress={onDone} />
      </Prompt>
    );
  }
  return (
    <Prompt
      title="Undo this check-in?"
      detail="The ticket can then be used again. The undo is recorded with your name."
      final={{ testID: 'confirm-undo', label: 'Yes, undo', onPress: undo }}
    >
      <Button label="Cancel" onPress={onDone} />
    </Prompt>
  );
}
