import { type Href, router, usePathname } from 'expo-router';

/** Opens `route` above the current screen, which keeps its unsaved input, unless it is already open. */
export function useOpenFromAlert(): (route: Href) => void {
  const pathname = usePathname();
  return (route) => {
    if (route !== pathname) router.push(route);
  };
}
