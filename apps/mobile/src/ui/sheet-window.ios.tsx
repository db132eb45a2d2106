import {
  createContext,
  use,
  useEffect,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { Modal, StyleSheet, View, type ModalProps } from 'react-native';

/** iOS ignores a modal that opens while the one it replaces is still being dismissed. */
const DISMISSAL_MILLIS = 50;

const ShowAbove = createContext<((sheet: ReactNode) => void) | null>(null);

/**
 * A sheet within a sheet shares the outer one's modal. Were each a modal, closing both at once
 * would dismiss only the inner one, and the outer would cover the screen for good.
 */
export function SheetWindow({ children, ...props }: ModalProps): ReactNode {
  const showAbove = use(ShowAbove);
  const [inner, setInner] = useState<ReactNode>(null);
  const [visible, setVisible] = useState(false);
  const content = useMemo(
    () => (
      <ShowAbove value={setInner}>
        <View aria-hidden={inner !== null} style={StyleSheet.absoluteFill}>
          {children}
        </View>
        {inner}
      </ShowAbove>
    ),
    [children, inner],
  );

  useLayoutEffect(() => {
    showAbove?.(content);
    return () => showAbove?.(null);
  }, [showAbove, content]);

  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), DISMISSAL_MILLIS);
    return () => clearTimeout(timer);
  }, []);

  if (showAbove) return null;
  return (
    <Modal
      transparent
      visible={visible}
      supportedOrientations={['portrait', 'landscape']}
      {...props}
    >
      {content}
    </Modal>
  );
}
