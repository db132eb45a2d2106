import { router, type Href } from 'expo-router';
import { createContext, use, type ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { commonText, useText } from '@/text';
import { IconButton } from './button';
import { Inline } from './layout';
import { Text } from './text';
import { useColors, useIsWide } from './theme';

/** What a layout adds to the header of every screen inside it. */
export const HeaderEnd = createContext<ReactNode>(null);

const MAX_WIDTHS = { form: 480, page: 760, full: 1400 };

interface ScreenProps {
  title: string;
  /** Sets the title smaller on a phone, to keep a route's name to one line. */
  smallTitle?: boolean;
  /** Shows Back, which leads here when the screen was opened directly. */
  back?: Href;
  actions?: ReactNode;
  /** Stays at the foot, under the thumb. */
  footer?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  /** False for a screen that holds its own list; its children then fill it edge to edge. */
  scroll?: boolean;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

/** The space between a screen's edge and its content. */
export const useGutter = (): number => (useIsWide() ? 32 : 16);

export function Screen(props: ScreenProps): ReactNode {
  const {
    title,
    smallTitle,
    back,
    actions,
    footer,
    width = 'page',
    scroll = true,
    onRefresh,
    children,
  } = props;
  const t = useText(commonText);
  const colors = useColors();
  const gutter = useGutter();
  const hasRoom = useIsWide() || !smallTitle;
  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  return (
    <View role="main" style={[styles.fill, { backgroundColor: colors.ground }]}>
      <View style={[column, styles.header, { paddingHorizontal: gutter, paddingTop: gutter - 8 }]}>
        {back && (
          <IconButton
            icon="back"
            label={t.back}
            style={styles.back}
            onPress={() => (router.canGoBack() ? router.back() : router.replace(back))}
          />
        )}
        <Text
          variant={hasRoom ? 'title' : 'name'}
          role="heading"
          aria-level={1}
          style={styles.title}
        >
          {title}
        </Text>
        <Inline style={styles.actions}>
          {actions}
          {use(HeaderEnd)}
        </Inline>
      </View>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, { paddingHorizontal: gutter }]}
          refreshControl={
            onRefresh && <RefreshControl refreshing={false} onRefresh={() => void onRefresh()} />
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.fill]}>{children}</View>
      )}
      {Boolean(footer) && (
        <View style={[column, styles.footer, { paddingHorizontal: gutter }]}>{footer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingBottom: 8 },
  back: { marginLeft: -16 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: 96, paddingVertical: 7 },
  actions: { maxWidth: '100%' },
  content: { gap: 16, paddingTop: 8, paddingBottom: 32 },
  footer: { gap: 8, paddingVertical: 12 },
});
