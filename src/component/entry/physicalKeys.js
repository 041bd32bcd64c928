/**
 * A phone tells an app the text that was typed, and not which keys were pressed.
 * @returns {string | undefined}
 */
export const spelledByKeys = () => undefined;
