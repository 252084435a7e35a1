import { useCallback, useEffect, useRef } from 'react';

import { type ToastOptions, useOverlay } from './useOverlay';

interface ScopedToast {
  showToast: (options: ToastOptions) => void;
  hideToast: () => void;
}

/** A toast about the calling component, which disappears when that component unmounts. */
export function useScopedToast(): ScopedToast {
  const overlay = useOverlay();
  const shownOptions = useRef<ToastOptions>(null);

  const hideToast = useCallback(() => {
    if (shownOptions.current) overlay.hideToast(shownOptions.current);
  }, [overlay]);

  useEffect(() => hideToast, [hideToast]);

  function showToast(options: ToastOptions): void {
    shownOptions.current = options;
    overlay.showToast(options);
  }

  return { showToast, hideToast };
}
