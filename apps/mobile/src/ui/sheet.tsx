import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText, useText } from '@/text';
import { IconButton } from './button';
import { Pressable } from './pressable';
import { SheetWindow } from './sheet-window';
import { Text } from './text';
import { useColors, useIsWide } from './theme';

export interface SheetProps {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Open while it is mounted: from the foot of a phone, in the middle of a wide window. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactNode {
  const t = useText(commonText);
  const colors = useColors();
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const surface = {
    backgroundColor: colors.ground,
    borderColor: colors.line,
    paddingBottom: bottom,
  };
  return (
    <SheetWindow aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + 24 }, wide && styles.centred]}
      >
        <View style={[styles.sheet, surface, wide && styles.dialog]}>
          <View style={styles.header}>
            <Text variant="name" role="heading" aria-level={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t.close} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
        </View>
        {/* Last, since a browser puts the focus on the first thing in a dialog. */}
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardAvoidingView>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: '#0009' },
  centred: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    maxWidth: 600,
    flexShrink: 1,
    zIndex: 1,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  dialog: { borderRadius: 16, borderWidth: 1, marginBottom: 24 },
  header: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: 16 },
  title: { flex: 1 },
  content: { gap: 16, paddingHorizontal: 16, paddingBottom: 16 },
  footer: { gap: 8, padding: 16, paddingTop: 8 },
});
