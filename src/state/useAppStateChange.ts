import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

interface AppStateHandlers {
  /** Runs at launch and each time the app returns to the front. */
  onForeground?: () => void;
  onBackground?: () => void;
}

export function useAppStateChange({ onForeground, onBackground }: AppStateHandlers): void {
  const handleForeground = useEffectEvent(() => onForeground?.());
  const handleBackground = useEffectEvent(() => onBackground?.());

  useEffect(() => {
    handleForeground();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') handleForeground();
      if (appState === 'background') handleBackground();
    });
    return () => subscription.remove();
  }, []);
}
