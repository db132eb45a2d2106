import type { DayException } from '@pickup/core/contract/roster-entities';
import { needsHandover } from '@pickup/core/runs/taps';
import { seoulTime } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { EXCEPTION_ICONS, useExceptionText } from '@/features/exceptions';
import { commonText, useText } from '@/text';
import { Chip, type ChipProps } from '@/ui/chip';
import { Inline } from '@/ui/layout';
import type { Card } from '../model/cards';
import { hintOf } from '../model/hints';
import { boardText } from '../text';

function addsToStatus({ kind, note, source }: DayException, { standing }: Card): boolean {
  if (kind === 'no_show') return standing === 'no_show' && note !== '';
  return kind !== 'absence' || standing !== 'absent' || note !== '' || source === 'guardian';
}

/** What the crew must know about a child: today's, then what holds every day. */
export function CardRemarks({ card }: { card: Card }): ReactNode {
  const t = useText(boardText);
  const common = useText(commonText);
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
  const hint = hintOf(card);
  if (hint) {
    const label = `${seoulTime(hint.occurredAt)} ${hint.routeName} · ${common.event[hint.type]}`;
    remarks.push({ tone: 'caution', icon: 'info', label });
  }
  for (const exception of card.exceptions.filter((it) => addsToStatus(it, card))) {
    const label = exception.carried ? t.carried : exceptionText(exception);
    remarks.push({ tone: 'caution', icon: EXCEPTION_ICONS[exception.kind], label });
  }
  if (card.handoverTo && card.direction !== 'to_academy') {
    remarks.push(
      needsHandover(card)
        ? { tone: 'caution', icon: 'person', label: t.handoverTo(card.handoverTo.join(', ')) }
        : { icon: 'walk', label: t.mayGoAlone },
    );
  }
  if (card.note !== '') remarks.push({ icon: 'note', label: card.note });

  if (remarks.length === 0) return null;
  return (
    <Inline gap={4} style={styles.remarks}>
      {remarks.map((remark, index) => (
        <Chip key={index} {...remark} />
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  remarks: { width: '100%', paddingLeft: 36, paddingBottom: 8 },
});
