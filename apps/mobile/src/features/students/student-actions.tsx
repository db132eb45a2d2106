import { revokeLinks } from '@pickup/core/contract/guardian-link';
import { eraseStudentData, exportStudentData } from '@pickup/core/contract/privacy';
import type { Student } from '@pickup/core/contract/roster-entities';
import { deleteStudent } from '@pickup/core/contract/students';
import { useState, type ReactNode } from 'react';
import { download } from '@/api/download';
import { change } from '@/api/queries';
import { useMutation } from '@/shaken/react-query';
import { useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Inline } from '@/ui/layout';
import { toast } from '@/ui/toast';
import { studentsText } from './text';

const ENDPOINTS = { revoke: revokeLinks, delete: deleteStudent, erase: eraseStudentData };
const ICONS = { revoke: 'link', delete: 'trash', erase: 'shield' } as const;
type Action = keyof typeof ENDPOINTS;

const LOOK = {
  flexGrow: 1,
  flexBasis: 240,
  justifyContent: 'flex-start',
  paddingHorizontal: 0,
  gap: 12,
} as const;

/** What is seldom done to a student: all but the download ask first. */
export function StudentActions({ student }: { student: Student }): ReactNode {
  const t = useText(studentsText);
  const [asked, setAsked] = useState<Action>();
  const params = { id: student.id };
  const saving = useMutation({
    mutationFn: () => download('personal-data.xlsx', exportStudentData, { params }),
  });
  const actions: Action[] = student.deleted ? ['erase'] : ['revoke', 'delete'];

  return (
    <>
      <Inline gap={0}>
        <Button
          kind="plain"
          icon="download"
          label={t.exportData}
          style={LOOK}
          busy={saving.isPending}
          onPress={saving.mutate}
        />
        {actions.map((action) => (
          <Button
            key={action}
            kind="plain"
            icon={ICONS[action]}
            label={t[action]}
            style={LOOK}
            onPress={() => setAsked(action)}
          />
        ))}
      </Inline>
      <ErrorBanner error={saving.error} />
      {asked && (
        <ConfirmSheet
          danger
          title={`${student.name} · ${t[asked]}`}
          message={t[`${asked}Advice`]}
          confirmLabel={t[asked]}
          onConfirm={() => change(ENDPOINTS[asked], { params })}
          onDone={() => toast(t.done)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}
