import type { NoticeType } from '@pickup/core/runs/taps';
import { MINUTE, seoulTime } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { EXCEPTION_ICONS, ExceptionList, exceptionsText } from '@/features/exceptions';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useNow } from '@/ui/use-now';
import type { Card } from '../model/cards';
import { menuTaps, type MenuTap } from '../model/menu';
import { refusalText } from '../unsent/text';
import { useCrewActions } from '../use-crew-actions';
import type { ChildSheet } from './open-sheet';
import { sheetText } from './text';

const TAP_ICONS = {
  no_show: 'alert',
  alighting: 'check',
  arrival: 'school',
  walking_departure: 'walk',
} as const;
const EXCEPTIONS = ['absence', 'other_ride', 'note'] as const;

const comesFirst = ({ fits, refusal }: MenuTap): boolean => fits && !refusal;

interface CardMenuProps {
  card: Card;
  routeId: string;
  onTap: (type: NoticeType) => void;
  onOpen: (kind: ChildSheet['kind']) => void;
  onClose: () => void;
}

export function CardMenu({ card, routeId, onTap, onOpen, onClose }: CardMenuProps): ReactNode {
  const t = useText(sheetText);
  const common = useText(commonText);
  const { kind: kindText } = useText(exceptionsText);
  const crew = useCrewActions(routeId);
  const taps = menuTaps(card, useNow(MINUTE));
  const { statusEvent, direction } = card;
  const [unusual, setUnusual] = useState<NoticeType>();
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
        onConfirm={() => crew.withdraw(card, mistake)}
        onClose={onClose}
      />
    );
  }
  if (unusual && direction) {
    const answers = (
      <>
        <Button label={t.sendAnyway(common.event[unusual])} onPress={() => onTap(unusual)} />
        <Button kind="primary" label={t.doNotSend} onPress={onClose} />
      </>
    );
    return (
      <Sheet
        title={t.sendQuestion(card.label, common.event[unusual])}
        footer={answers}
        onClose={onClose}
      >
        <Text>{t.ridesOtherWay[direction]}</Text>
      </Sheet>
    );
  }

  function tapRow({ type, fits, refusal }: MenuTap): ReactNode {
    const row = { icon: TAP_ICONS[type], title: common.event[type], testID: type };
    if (refusal) return <Row key={type} {...row} color="inkSoft" detail={refusalText(refusal)} />;
    if (!fits) return <Row key={type} {...row} onPress={() => setUnusual(type)} />;
    return <Row key={type} {...row} detail={t.tellsGuardian} onPress={() => onTap(type)} />;
  }

  // A no-show that was tapped is undone as that tap.
  const exceptions = card.exceptions.filter(({ kind }) => kind !== 'no_show' || !statusEvent);
  return (
    <Sheet title={card.label} onClose={onClose}>
      <View>
        {taps.filter(comesFirst).map(tapRow)}
        {statusEvent && !card.sending && (
          <Row
            icon="undo"
            title={t.correct(recordText(statusEvent))}
            detail={t.correctHint}
            onPress={() => setMistake(statusEvent)}
          />
        )}
        {EXCEPTIONS.map((kind) => (
          <Row
            key={kind}
            icon={EXCEPTION_ICONS[kind]}
            title={kindText[kind]}
            onPress={() => onOpen(kind)}
          />
        ))}
        {taps.filter((tap) => !comesFirst(tap)).map(tapRow)}
      </View>
      <ExceptionList exceptions={exceptions} onUndo={(id) => crew.undoException(card, id)} />
    </Sheet>
  );
}
