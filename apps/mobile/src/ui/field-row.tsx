import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Inline } from './layout';

/** Short fields side by side, or one below another where there is no room. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Inline gap={12} style={styles.row}>
      {Children.map(children, (field) => (
        <View style={styles.field}>{field}</View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
