import type { Notice } from '@pickup/core/contract/notice';
import { getNoticeLog } from '@pickup/core/contract/notices';
import { listStudents } from '@pickup/core/contract/students';
import type { Day } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Section } from '@/ui/layout';
import { withFullNames } from './namesakes';
import { NoticeRow } from './notice-row';
import { noticeText } from './text';

const SHOWN = 3;

/** A dead number fails all day, and must not crowd out the others. The newest come first. */
const isLatestOfItsLine = (notice: Notice, _index: number, notices: Notice[]): boolean =>
  notice ===
  notices.find((it) => it.studentId === notice.studentId && it.recipient === notice.recipient);

/** For administrators: the day's latest failures, or nothing when there is none. */
export function FailedNotices({ day }: { day: Day }): ReactNode {
  const t = useText(noticeText);
  const { data } = useAnswer(getNoticeLog, { query: { date: day, status: 'failed' } });
  const students = useAnswer(listStudents, undefined, { enabled: Boolean(data?.notices.length) });
  if (!data?.notices.length) return null;
  const shown = data.notices.filter(isLatestOfItsLine).slice(0, SHOWN);
  const seeAll = (): void => router.navigate('/admin/notices?status=failed');
  return (
    <Section
      title={t.failedCount(`${data.notices.length}${data.next ? '+' : ''}`)}
      action={data.notices.length > shown.length && <Button label={t.seeAll} onPress={seeAll} />}
    >
      <View>
        {withFullNames(shown, students.data).map((notice) => (
          <NoticeRow key={notice.id} notice={notice} />
        ))}
      </View>
    </Section>
  );
}
