import { type Href, router, usePathname, useSegments } from 'expo-router';

/**
 * Opens `route` above the current screen, which keeps its unsaved input. Two cases dismiss screens
 * instead, subject to their discard guards: iOS presents a screen above a sheet as another modal,
 * and pushing a tab above a screen would mount a second tab navigator.
 */
export function useOpenFromAlert(): (route: Href) => void {
  const pathname = usePathname();
  const [routeGroup] = useSegments();

  return (route) => {
    if (route === pathname) return;
    const isCoveredTab = route === '/timers' && routeGroup !== '(tabs)';
    if (routeGroup === '(sheets)' || isCoveredTab) router.dismissTo(route);
    else router.push(route);
  };
}
