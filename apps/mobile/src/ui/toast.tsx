import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { Text } from './text';
import { RADIUS, useColors } from './theme';

const useToast = create(() => ({ message: '' }));

/** Says for a moment that something worked. A failure needs a banner, which stays. */
export const toast = (message: string): void => useToast.setState({ message });

export function ToastHost(): ReactNode {
  const colors = useColors();
  const current = useToast();
  useEffect(() => {
    if (!current.message) return;
    const timer = setTimeout(() => toast(''), 3500);
    return () => clearTimeout(timer);
  }, [current]);
  return (
    <View aria-live="polite" style={styles.host}>
      {current.message !== '' && (
        <Text
          variant="strong"
          color="ground"
          style={[styles.toast, { backgroundColor: colors.ink }]}
        >
          {current.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: 16,
    right: 16,
    // Clear of a screen's main button, even above the tabs.
    bottom: 140,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: { paddingHorizontal: 16, paddingVertical: 12, borderRadius: RADIUS, overflow: 'hidden' },
});
