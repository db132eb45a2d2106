import type { StudentInput } from '@pickup/core/contract/students';
import type { ReactNode } from 'react';
import { commonText, useText } from '@/text';
import { IconButton } from '@/ui/button';
import { Column, Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TARGET, useColors } from '@/ui/theme';
import type { Form } from '@/ui/use-form';
import type { StudentDraft } from './student-draft';

export interface FieldsProps {
  form: Form<StudentDraft, StudentInput>;
}

interface FormPartProps {
  title: string;
  onRemove?: () => void;
  children: ReactNode;
}

/** The fields of one guardian or one ride. */
export function FormPart({ title, onRemove, children }: FormPartProps): ReactNode {
  const t = useText(commonText);
  const colors = useColors();
  return (
    <Column
      gap={12}
      role="group"
      aria-label={title}
      style={{ borderTopWidth: 1, borderColor: colors.line }}
    >
      <Inline
        style={{
          justifyContent: 'space-between',
          alignContent: 'center',
          minHeight: TARGET,
          marginBottom: -12,
        }}
      >
        <Text variant="strong">{title}</Text>
        {onRemove && <IconButton icon="trash" label={`${t.delete}: ${title}`} onPress={onRemove} />}
      </Inline>
      {children}
    </Column>
  );
}
