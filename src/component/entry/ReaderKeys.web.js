import { useEffect, useEffectEvent, useRef } from 'react';
import { useBurst } from './useBurst.js';

/**
 * Hears a reader while no field has the focus, as on History or under a sheet.
 * @param {{onScan: (text: string, line: string) => void}} props
 */
export function ReaderKeys({ onScan }) {
  const line = useRef('');
  const burst = useBurst(end);

  function end() {
    if (burst.isBurst()) onScan(burst.scanIn(line.current), line.current);
    line.current = '';
    burst.reset();
  }

  const hear = useEffectEvent((/** @type {KeyboardEvent} */ event) => {
    const { key, target, ctrlKey, metaKey } = event;
    const isEnd = key === 'Enter' || key === 'Tab';
    if (target instanceof HTMLInputElement) return burst.reset((line.current = ''));
    // A reader's Enter or space must not press whichever button has the focus.
    if (isEnd ? burst.isBurst() : key === ' ' && line.current.trim() && !burst.isQuiet()) {
      event.preventDefault();
      event.stopPropagation();
    }
    if (isEnd) return end();
    if (key.length > 1 || ctrlKey || metaKey) return;
    burst.pressed(event);
    burst.typed((line.current += key));
  });

  useEffect(() => {
    const listener = (/** @type {KeyboardEvent} */ event) => hear(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
  return null;
}
