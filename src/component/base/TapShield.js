import { useSyncExternalStore } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** The longest gap of a double tap, and how far its second half may land from its first. */
const GAP = 450;
const REACH = 40;

/** @typedef {{left: number, top: number} | null} Spot */

/** @type {Spot} */
let spot = null;
/** @type {ReturnType<typeof setTimeout> | undefined} */
let lifting;
let lastTapY = -Infinity;
/** @type {Set<() => void>} */
const shields = new Set();

/** @param {Spot} next */
function moveTo(next) {
  spot = next;
  for (const redraw of shields) redraw();
}

/** @param {() => void} redraw */
function subscribe(redraw) {
  shields.add(redraw);
  return () => shields.delete(redraw);
}

/**
 * Covers the place of a tap for a moment. A press by key or screen reader has no place.
 * @param {import('react-native').GestureResponderEvent} [tap]
 */
export function shield(tap) {
  const { pageX, pageY } = tap?.nativeEvent ?? {};
  if (!pageX || !pageY) return;
  lastTapY = pageY;
  clearTimeout(lifting);
  lifting = setTimeout(() => moveTo(null), GAP);
  moveTo({ left: pageX - REACH, top: pageY - REACH });
}

/**
 * How far a control must move up to be clear of where the finger last was.
 * @param {number} top On the page.
 * @param {number} height
 */
export function liftNeeded(top, height) {
  const lift = top + height + REACH / 2 - lastTapY;
  return lift > 0 && lift < height + REACH ? lift : 0;
}

/**
 * Takes the second half of a double tap, so that it cannot land on whatever the first one brought
 * up. It stays for as long as the tapping goes on. Draw it last in each full-screen layer.
 */
export function TapShield() {
  const at = useSyncExternalStore(subscribe, () => spot);
  return (
    at && (
      <Pressable
        testID="tap-shield"
        aria-hidden
        tabIndex={-1}
        onPressIn={shield}
        style={[styles.shield, at]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, outlineWidth: 0 },
});
