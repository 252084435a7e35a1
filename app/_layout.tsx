export {
  RootLayout as default,
  RootErrorBoundary as ErrorBoundary,
} from '@/features/shell/RootLayout';

// Keeps the tabs under a screen that a link opens directly.
export const unstable_settings = { anchor: '(tabs)' };
