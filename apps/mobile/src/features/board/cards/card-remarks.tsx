import type { ReactNode } from 'react';
import { EXCEPTION_ICONS, useExceptionText } from '@/features/exceptions';
import { useText } from '@/text';
import { Chip, type ChipProps } from '@/ui/chip';
import { Inline } from '@/ui/layout';
import type { Card } from '../model/cards';
import { boardText } from '../text';

/** What is out of the ordinary about a child today. */
export function CardRemarks({ card }: { card: Card }): ReactNode {
  const t = useText(boardText);
  const exceptionText = useExceptionText();
  const remarks: ChipProps[] = [];
  if (card.namesakeMark !== undefined) {
    remarks.push({ tone: 'caution', icon: 'people', label: t.namesake(card.namesakeMark) });
  }
  if (card.failedNotices.length > 0) {
    remarks.push({ tone: 'danger', icon: 'alert', label: t.noticeFailed });
  }
  if (card.aboardElsewhere) {
    remarks.push(
      card.status === 'aboard'
        ? { tone: 'danger', icon: 'alert', label: t.twoVans }
        : { tone: 'caution', icon: 'van', label: t.otherVan },
    );
  }
  for (const exception of card.exceptions) {
    if (exception.kind === 'no_show' && card.status !== 'waiting') continue;
    const icon = EXCEPTION_ICONS[exception.kind];
    remarks.push({ tone: 'caution', icon, label: exceptionText(exception) });
  }
  if (remarks.length === 0) return null;
  return (
    <Inline gap={4} style={{ paddingLeft: 36, paddingBottom: 10 }}>
      {remarks.map((remark, index) => (
        <Chip key={index} {...remark} />
      ))}
    </Inline>
  );
}
