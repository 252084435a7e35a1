// Hosts the toast, and the dialogs and menus, which open one at a time above the screens.
import { type PropsWithChildren, type ReactNode, useMemo, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { Dialog } from './Dialog';
import { Menu } from './Menu';
import { Toast } from './Toast';
import {
  type DialogOptions,
  type MenuOptions,
  type Overlay,
  OverlayContext,
  type ToastOptions,
} from './useOverlay';

interface Modal {
  dialog?: DialogOptions;
  menu?: MenuOptions;
}

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<{ key: number; options: ToastOptions }>();
  const [modalQueue, setModalQueue] = useState<Modal[]>([]);
  const [toastInset, setToastInset] = useState(0);
  const [modal] = modalQueue;

  const overlay = useMemo<Overlay>(() => {
    function enqueueModal(newModal: Modal): void {
      Keyboard.dismiss();
      setModalQueue((queue) => [...queue, newModal]);
    }
    return {
      showToast: (options) => setToast((previous) => ({ key: (previous?.key ?? 0) + 1, options })),
      hideToast: (options) =>
        setToast((current) => (current?.options === options ? undefined : current)),
      showDialog: (dialog) => enqueueModal({ dialog }),
      showMenu: (menu) => enqueueModal({ menu }),
      setToastInset,
    };
  }, []);

  function closeModal(): void {
    setModalQueue((queue) => queue.filter((queuedModal) => queuedModal !== modal));
  }

  return (
    <OverlayContext value={overlay}>
      <View style={{ flex: 1 }} collapsable={false} aria-hidden={modal !== undefined}>
        {children}
      </View>
      {toast && (
        <Toast
          key={toast.key}
          {...toast.options}
          bottomInset={toastInset}
          onClose={() => setToast(undefined)}
        />
      )}
      {modal?.dialog && <Dialog key={modal.dialog.title} {...modal.dialog} onClose={closeModal} />}
      {modal?.menu && <Menu {...modal.menu} onClose={closeModal} />}
    </OverlayContext>
  );
}
