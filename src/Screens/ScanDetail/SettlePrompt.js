import { useState } from 'react';
import { Button } from '../../component/base/Button.js';
import { Prompt } from '../../component/base/Prompt.js';
import { useAppDispatch } from '../../redux/hooks.js';
import { refreshOthersConflicts } from '../../redux/scan/othersConflicts.js';
import { settleConflict } from '../../redux/sync/loop.js';

/** @param {{scanId: string, onDone: () => void}} props */
export function SettlePrompt({ scanId, onDone }) {
  const dispatch = useAppDispatch();
  const [failed, setFailed] = useState(false);

  async function settle() {
    if (!(await dispatch(settleConflict(scanId)))) return setFailed(true);
    await dispatch(refreshOthersConflicts());
    onDone();
  }

  if (failed) {
    return (
      <Prompt
        title="It is not settled yet"
        detail="This needs the server. Try again once you are online."
      >
        <Button label="Back" onPress={onDone} />
      </Prompt>
    );
  }
  return (
    <Prompt
      title="Mark this as settled?"
      detail="No phone will list it as a conflict. This checks nobody in or out."
      final={{ testID: 'confirm-settle', label: 'Yes, it is settled', onPress: settle }}
    >
      <Button label="Cancel" onPress={onDone} />
    </Prompt>
  );
}
