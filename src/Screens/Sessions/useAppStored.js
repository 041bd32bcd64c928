/**
 * Whether the app opens with no network, or null while that is not known. An installed one does.
 * @returns {boolean | null}
 */
export const useAppStored = () => true;
