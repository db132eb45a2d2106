import { skipReason, type NoticeType } from '@pickup/core/runs/taps';
import type { DayException } from '@pickup/core/contract/roster-entities';
import { withdrawEvent } from '@pickup/core/contract/sends';
import { seoulTime } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { change } from '@/api/queries';
import { EXCEPTION_ICONS, ExceptionList, exceptionsText } from '@/features/exceptions';
import { commonText, useText } from '@/text';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { refusalText } from '../dock/red-row';
import type { Card } from '../model/cards';
import { withoutHistory } from '../model/foresee';
import { isAwaited } from '../model/lay-out';
import { sheetText } from './text';

const SENDS = [
  { type: 'arrival', icon: 'school' },
  { type: 'walking_departure', icon: 'walk' },
] as const;

interface CardMenuProps {
  card: Card;
  onSend: (type: NoticeType) => void;
  onException: (kind: DayException['kind']) => void;
  onClose: () => void;
}

export function CardMenu({ card, onSend, onException, onClose }: CardMenuProps): ReactNode {
  const t = useText(sheetText);
  const common = useText(commonText);
  const { kind: kindText } = useText(exceptionsText);
  // Held, so that another phone's tap cannot change which record is being withdrawn.
  const [mistake, setMistake] = useState<Card['statusEvent']>(null);
  const recordText = ({ type, occurredAt }: NonNullable<Card['statusEvent']>): string =>
    `${seoulTime(occurredAt)} ${common.event[type]}`;

  if (mistake) {
    return (
      <ConfirmSheet
        title={t.correctQuestion(card.label, recordText(mistake))}
        message={t.correctEffect}
        confirmLabel={t.correctConfirm}
        onConfirm={() => change(withdrawEvent, { params: { id: mistake.id } })}
        onClose={onClose}
      />
    );
  }

  const kinds = (['no_show', 'absence', 'other_ride', 'note'] as const).filter(
    (kind) => kind !== 'no_show' || isAwaited(card),
  );
  return (
    <Sheet title={card.label} onClose={onClose}>
      <View>
        {SENDS.map(({ type, icon }) => {
          const reason = skipReason(withoutHistory(card), { type, tappedAt: 0 });
          return (
            <Row
              key={type}
              icon={icon}
              title={common.event[type]}
              testID={type}
              {...(reason
                ? { color: 'inkSoft', detail: refusalText(reason) }
                : { onPress: () => onSend(type) })}
            />
          );
        })}
        {card.statusEvent && !card.sending && (
          <Row
            icon="undo"
            title={t.correct(recordText(card.statusEvent))}
            detail={t.correctHint}
            onPress={() => setMistake(card.statusEvent)}
          />
        )}
        {kinds.map((kind) => (
          <Row
            key={kind}
            icon={EXCEPTION_ICONS[kind]}
            title={kindText[kind]}
            onPress={() => onException(kind)}
          />
        ))}
      </View>
      <ExceptionList exceptions={card.exceptions} />
    </Sheet>
  );
}
