import { createContext, use } from 'react';

import type { IconName } from '../Icon';

export interface ToastOptions {
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export interface DialogOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel"; pass null for a notice with one button. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
  onConfirm?: () => void;
  onCancel?: () => void;
}

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface MenuOptions {
  title: string;
  items: MenuItem[];
}

export interface Overlay {
  showToast(options: ToastOptions): void;
  /** Does nothing once another toast has replaced the one shown with `options`. */
  hideToast(options: ToastOptions): void;
  showDialog(options: DialogOptions): void;
  showMenu(options: MenuOptions): void;
  /** Sets the height of the footer or tab bar that toasts stay above. */
  setToastInset(height: number): void;
}

export const OverlayContext = createContext<Overlay | undefined>(undefined);

export function useOverlay(): Overlay {
  const overlay = use(OverlayContext);
  if (!overlay) throw new Error('useOverlay must be called inside OverlayProvider');
  return overlay;
}
