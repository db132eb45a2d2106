import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '@/ui/banner';
import { Button, type ButtonProps } from '@/ui/button';

interface FootProps {
  /** Why the last press there failed. */
  error?: unknown;
  /** Why a press is due. */
  prompt?: ReactNode;
  children: ReactNode;
}

/** The strip under the thumb. */
export function Foot({ error, prompt, children }: FootProps): ReactNode {
  return (
    <View testID="foot" style={styles.foot}>
      {prompt}
      <ErrorBanner error={error} />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

export function FootButton(props: ButtonProps): ReactNode {
  return <Button large style={styles.share} {...props} />;
}

const styles = StyleSheet.create({
  foot: { gap: 8, paddingHorizontal: 12, paddingTop: 4, paddingBottom: 6 },
  buttons: { flexDirection: 'row', gap: 8 },
  share: { flexGrow: 1, flexShrink: 1, width: '100%', paddingHorizontal: 8, paddingVertical: 4 },
});
