import type { ReactNode } from 'react';
import { Modal, type ModalProps } from 'react-native';

/** What lifts a sheet above the screen. */
export function SheetWindow(props: ModalProps): ReactNode {
  return <Modal transparent statusBarTranslucent {...props} />;
}
