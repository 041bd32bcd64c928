import { useState } from 'react';
import { Button } from '../../component/base/Button.js';
import { Prompt } from '../../component/base/Prompt.js';
import { selectAccount } from '../../redux/connection/user.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { undoScan } from '../../redux/scan/undo.js';

const FAILURES = {
  unreachable: {
    title: 'The server did not answer',
    detail: 'Undo needs the network. The guest may still be checked in: try again once online.',
  },
  too_late: {
    title: 'It is too late to undo',
    detail: 'Ten minutes have passed. Your organizer can still undo it.',
  },
  expired: {
    title: 'Your sign-in has ended',
    detail: 'The guest is still checked in. Sign in again to undo it, or ask your organizer.',
  },
  refused: {
    title: 'This check-in cannot be undone here',
    detail: 'The server did not allow it. Ask your organizer.',
  },
};

/** @param {{scanId: string, onDone: () => void}} props */
export function UndoPrompt({ scanId, onDone }) {
  const dispatch = useAppDispatch();
  const { expired } = useAppSelector(selectAccount);
  const [step, setStep] = useState(
    /** @type {'asking' | 'working' | keyof typeof FAILURES} */ ('asking'),
  );

  async function undo() {
    setStep('working');
    const result = await dispatch(undoScan(scanId));
    if (result === 'done') onDone();
    else setStep(result);
  }

  if (step === 'working') return <Prompt title="Undoing…" detail="Waiting for the server." />;
  const failure = expired ? 'expired' : step;
  if (failure !== 'asking') {
    return (
      <Prompt {...FAILURES[failure]}>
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
