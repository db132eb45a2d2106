import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { errorText } from '@/text';
import { Icon, type IconName } from './icon';
import { Inline } from './layout';
import { Text } from './text';
import { RADIUS, TONES, useColors, type Tone } from './theme';

interface BannerProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Its buttons. */
  children?: ReactNode;
  testID?: string;
}

export function Banner({
  title,
  message,
  tone = 'caution',
  icon,
  children,
  testID,
}: BannerProps): ReactNode {
  const colors = useColors();
  const { ink, fill } = TONES[tone];
  return (
    <Inline
      role={tone === 'danger' ? 'alert' : 'status'}
      testID={testID}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <View style={styles.words}>
        <Icon name={icon ?? (tone === 'danger' ? 'alert' : 'info')} color={ink} />
        <View style={styles.lines}>
          <Text variant="strong" color={ink}>
            {title}
          </Text>
          {message !== undefined && <Text variant="small">{message}</Text>}
        </View>
      </View>
      {children}
    </Inline>
  );
}

/** Shows nothing while there is no error. */
export function ErrorBanner({
  error,
  children,
}: {
  error: unknown;
  children?: ReactNode;
}): ReactNode {
  if (!error) return null;
  return (
    <Banner tone="danger" title={errorText(error)}>
      {children}
    </Banner>
  );
}

const styles = StyleSheet.create({
  banner: { padding: 12, borderRadius: RADIUS, justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 200, flexDirection: 'row', gap: 8 },
  lines: { flex: 1, gap: 4 },
});
