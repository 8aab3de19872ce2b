import type { PropsWithChildren, ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** Covers every screen. iOS cannot present a Modal from under a modal screen, so it draws on the window. */
export function Overlay({
  label,
  onDismiss,
  children,
}: PropsWithChildren<{ label: string; onDismiss: () => void }>): ReactElement {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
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
