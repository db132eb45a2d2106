import type { Notice } from '@pickup/core/contract/notice';
import { resendNotice } from '@pickup/core/contract/notices';
import { getStudent } from '@pickup/core/contract/students';
import { resendRefusal } from '@pickup/core/messages/resend';
import { useState, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { useAnswer, useCall } from '@/api/queries';
import { CallSheet } from '@/features/calls';
import { useUser } from '@/session';
import { errorText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { noticeText } from './text';

export type NamedNotice = Notice & { guardianName: string };

/** What a person can do about a failed notice: phone, and for an administrator, send it again. */
export function Remedies({ notice, style }: { notice: NamedNotice; style?: ViewStyle }): ReactNode {
  const t = useText(noticeText);
  const isAdmin = useUser().role === 'admin';
  const resend = useCall(resendNotice);
  // Kept whole, since a list may hand this row to another notice while the sheet is open.
  const [calling, setCalling] = useState<NamedNotice>();
  const [shownAt] = useState(Date.now);
  const { id, status, studentName, recipient } = notice;
  if (!calling && (status !== 'failed' || !recipient)) return null;

  return (
    <Inline style={[{ maxWidth: '100%', paddingVertical: 4 }, style]}>
      {isAdmin && !resendRefusal(notice, shownAt) && (
        <Button
          label={t.resend}
          aria-label={t.resendFor(studentName)}
          busy={resend.isPending}
          onPress={() =>
            resend
              .mutateAsync({ params: { id } })
              .then(() => t.resent, errorText)
              .then(toast)
          }
        />
      )}
      <Button
        icon="phone"
        label={t.call}
        aria-label={t.callFor(studentName)}
        onPress={() => setCalling(notice)}
      />
      {calling && <CallRecipient notice={calling} onClose={() => setCalling(undefined)} />}
    </Inline>
  );
}

interface CallProps {
  notice: NamedNotice;
  onClose: () => void;
}

function CallRecipient({ notice, onClose }: CallProps): ReactNode {
  const t = useText(noticeText);
  if (notice.type !== 'staff_alert') return <CallGuardian notice={notice} onClose={onClose} />;
  const guardians = [{ name: t.staff, phone: notice.recipient }];
  return (
    <CallSheet title={t.call} student={{ name: notice.studentName, guardians }} onClose={onClose} />
  );
}

/** The notice may have failed because its number was wrong, and that may have been corrected since. */
function CallGuardian({ notice, onClose }: CallProps): ReactNode {
  const t = useText(noticeText);
  const student = useAnswer(getStudent, { params: { id: notice.studentId ?? '' } });
  const present = student.data?.guardians ?? [];
  const recipient = present.find(({ phone }) => phone === notice.recipient);
  const guardians = recipient ? [recipient] : present;
  return (
    <CallSheet student={{ name: notice.studentName, guardians }} onClose={onClose}>
      <Loaded query={student}>{() => !recipient && <Text>{t.numberChanged}</Text>}</Loaded>
    </CallSheet>
  );
}
