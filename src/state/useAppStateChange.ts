import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

interface AppStateHandlers {
  /** Runs at launch and each time the app returns to the front. */
  onForeground?: (event: { isLaunch: boolean }) => void;
  onBackground?: () => void;
}

export function useAppStateChange({ onForeground, onBackground }: AppStateHandlers): void {
  const handleForeground = useEffectEvent((isLaunch: boolean) => onForeground?.({ isLaunch }));
  const handleBackground = useEffectEvent(() => onBackground?.());

  useEffect(() => {
    handleForeground(true);
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground(false);
      if (appState === 'background') handleBackground();
    });
    return () => subscription.remove();
  }, []);
}
