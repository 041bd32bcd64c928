import { Checking } from '../../component/scan/Checking.js';
import { ResultCard } from '../../component/scan/ResultCard.js';
import { selectNow } from '../../redux/connection/state.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks.js';
import { closeCard } from '../../redux/scan/pacing.js';
import { selectCard, selectChecking } from '../../redux/scan/selectors.js';

/**
 * The latest scan's card, or the wait for it. Only the tab that is showing draws this.
 * @param {{compact: boolean}} props
 */
export function CurrentResult({ compact }) {
  const dispatch = useAppDispatch();
  const card = useAppSelector(selectCard);
  const checking = useAppSelector(selectChecking);
  const now = useAppSelector(selectNow);
  if (!card) return checking && <Checking />;
  return (
    <ResultCard
      key={card.id}
      card={card}
      now={now}
      compact={compact}
      onClose={() => dispatch(closeCard())}
    />
  );
}
