import { getNoticeCounts } from '@pickup/core/contract/notices';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { noticeText } from './text';

const grouped = (count: number): string => count.toLocaleString('en');

export function CountsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText(noticeText);
  const query = useAnswer(getNoticeCounts);
  return (
    <Sheet title={t.counts} onClose={onClose}>
      <Loaded query={query}>
        {({ months, attemptsToday, dailyCap }) => (
          <View>
            <Text color="inkSoft">{t.usedToday(grouped(attemptsToday), grouped(dailyCap))}</Text>
            {months.map(({ month, kakao, sms, lms, won }) => (
              <Row
                key={month}
                title={t.month(month)}
                detail={t.channels(grouped(kakao), grouped(sms), grouped(lms))}
                end={
                  <Text variant="name">
                    {won === null ? grouped(kakao + sms + lms) : t.won(grouped(won))}
                  </Text>
                }
              />
            ))}
            {months.some(({ won }) => won !== null) && (
              <Text variant="small" color="inkSoft" style={{ marginTop: 12 }}>
                {t.costHint}
              </Text>
            )}
            {months.length === 0 && <Empty icon="message" title={t.noneDelivered} />}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
