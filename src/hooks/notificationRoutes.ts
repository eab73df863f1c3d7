import { router } from 'expo-router';

/** The only tab that a notification opens. */
const DIARY_ROUTE = /^\/diary(\?|$)/;

/** Pushing a tab from a detail screen would stack a second set of tabs, so it returns to the first. */
export function openNotificationRoute(route: string): void {
  if (DIARY_ROUTE.test(route) && router.canDismiss()) router.dismissTo(route);
  else router.push(route);
}
