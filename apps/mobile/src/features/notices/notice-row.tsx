import { formatMobile } from '@pickup/core/phone';
import { seoulDay, type Day } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { textNow, useText } from '@/text';
import { momentText } from '@/text/moment';
import { Row } from '@/ui/row';
import { NoticeStatus } from './notice-status';
import { Remedies, type NamedNotice } from './remedies';
import { noticeText } from './text';

export function recipientOf({ type, guardianName, recipient }: NamedNotice): string {
  const t = textNow(noticeText);
  const name = type === 'staff_alert' ? t.staff : guardianName || t.guardian;
  return `${name} ${formatMobile(recipient)}`;
}

interface NoticeRowProps {
  notice: NamedNotice;
  /** A notice of any other day shows its date. */
  dayInView?: Day;
  onPress?: () => void;
}

export function NoticeRow({ notice, dayInView, onPress }: NoticeRowProps): ReactNode {
  const t = useText(noticeText);
  const moment = momentText(notice.occurredAt, dayInView ?? seoulDay(notice.occurredAt));
  return (
    <Row
      testID="notice"
      title={[notice.studentName, t.type[notice.type]].filter(Boolean).join(' · ')}
      detail={`${moment} · ${recipientOf(notice)}`}
      color={notice.status === 'failed' ? 'danger' : 'ink'}
      onPress={onPress}
      end={<Remedies notice={notice} style={{ marginTop: -12, marginBottom: 12 }} />}
    >
      <NoticeStatus notice={notice} />
    </Row>
  );
}
