import type { Notice, NoticeStatus as Status } from '@pickup/core/contract/notice';
import type { ReactNode } from 'react';
import { useText } from '@/text';
import { Chip, type ChipProps } from '@/ui/chip';
import { Column, Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { failureText } from './failure-text';
import { noticeText } from './text';

const LOOKS: Record<Status, Pick<ChipProps, 'tone' | 'icon'>> = {
  queued: { icon: 'clock' },
  sent_kakao: { tone: 'done', icon: 'check' },
  sent_sms: { tone: 'done', icon: 'message' },
  failed: { tone: 'danger', icon: 'alert' },
  muted: { icon: 'minus' },
  withdrawn: { icon: 'undo' },
};

export function NoticeStatus({ notice }: { notice: Notice }): ReactNode {
  const t = useText(noticeText);
  const { status, withdrawn } = notice;
  const corrected = withdrawn && status !== 'withdrawn' && status !== 'muted';
  return (
    <Column gap={4} style={{ maxWidth: '100%', paddingVertical: 4 }}>
      <Inline gap={4}>
        <Chip label={t.status[status]} {...LOOKS[status]} testID={`notice-${status}`} />
        {corrected && <Chip label={t.corrected} icon="undo" />}
      </Inline>
      {status === 'failed' && (
        <Text variant="small" color="danger">
          {failureText(notice)}
        </Text>
      )}
    </Column>
  );
}
