import { useNavigationState, useRoute } from '@react-navigation/native';

/** @typedef {{Sessions: undefined, Scan: undefined, History: undefined, Status: undefined}} TabRoutes */
/**
 * @typedef {object} StackRoutes
 * @property {undefined} SignIn
 * @property {undefined} InvitationCamera
 * @property {undefined} Invitation
 * @property {undefined} Tabs
 * @property {{id: string}} ScanDetail
 * @property {{conflict: import('../../redux/scan/othersConflicts.js').OthersConflict}} ConflictDetail
 */
/** @typedef {{navigation: Pick<import('@react-navigation/native').NavigationProp<TabRoutes & StackRoutes>, 'navigate'>}} ScreenProps */

/** Whether the caller's tab is the one showing. Unlike focus, it holds under the detail sheet. */
export function useIsCurrentTab() {
  const { key } = useRoute();
  return useNavigationState(({ routes, index }) => routes[index].key === key);
}
