import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';

interface GroupProps extends ViewProps {
  gap?: number;
}

export function Column({ gap = 16, style, ...props }: GroupProps): ReactNode {
  return <View style={[{ gap }, style]} {...props} />;
}

/** Side by side, wrapping when there is no room. */
export function Inline({ gap = 8, style, ...props }: GroupProps): ReactNode {
  return (
    <View
      style={[{ gap, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' }, style]}
      {...props}
    />
  );
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <Column gap={12} style={{ marginBottom: 16 }}>
      <Inline style={{ justifyContent: 'space-between' }}>
        <Text variant="name" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Inline>
      {children}
    </Column>
  );
}
