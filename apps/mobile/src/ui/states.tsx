import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { commonText, errorText, useText } from '@/text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useColors } from './theme';

export function Loading(): ReactNode {
  const t = useText(commonText);
  const colors = useColors();
  return (
    <ActivityIndicator
      aria-label={t.loading}
      size="large"
      color={colors.inkSoft}
      style={styles.state}
    />
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

export function Empty({ icon, title, message, children }: EmptyProps): ReactNode {
  return (
    <View style={styles.state}>
      <Icon name={icon} color="inkSoft" size={40} />
      <Text variant="name" style={styles.centred}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="inkSoft" style={styles.centred}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

export function Failed({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const t = useText(commonText);
  return (
    <Empty icon="alert" title={t.loadFailed} message={errorText(error)}>
      <Button icon="refresh" label={t.retry} onPress={onRetry} />
    </Empty>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** A query's answer, or else its loading or failed state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <Failed error={query.error} onRetry={query.refetch} /> : <Loading />;
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: 12, paddingHorizontal: 16, paddingVertical: 48 },
  centred: { textAlign: 'center' },
});
