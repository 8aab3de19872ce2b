import type { PropsWithChildren, ReactElement } from 'react';
import { Modal } from 'react-native';

/** Covers every screen. */
export function Overlay({
  label,
  onDismiss,
  children,
}: PropsWithChildren<{ label: string; onDismiss: () => void }>): ReactElement {
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
