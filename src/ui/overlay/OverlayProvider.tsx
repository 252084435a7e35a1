// Hosts the one toast and the one dialog or menu that can be open above the screens.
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

export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<{ key: number; options: ToastOptions }>();
  const [modal, setModal] = useState<{ dialog?: DialogOptions; menu?: MenuOptions }>();
  const [toastInset, setToastInset] = useState(0);

  const overlay = useMemo<Overlay>(
    () => ({
      showToast: (options) => setToast((previous) => ({ key: (previous?.key ?? 0) + 1, options })),
      showDialog(dialog) {
        Keyboard.dismiss();
        setModal({ dialog });
      },
      showMenu(menu) {
        Keyboard.dismiss();
        setModal({ menu });
      },
      setToastInset,
    }),
    [],
  );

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
      {modal?.dialog && <Dialog {...modal.dialog} onClose={() => setModal(undefined)} />}
      {modal?.menu && <Menu {...modal.menu} onClose={() => setModal(undefined)} />}
    </OverlayContext>
  );
}
