import { memo, type ReactNode } from 'react';
import { replaceEqualDeep } from '@/shaken/react-query';
import { commonText, useText } from '@/text';
import { STANDING_LOOKS, type StatusLook } from '@/ui/status-looks';
import { TONES } from '@/ui/theme';
import type { BoardControls } from '../controls';
import type { Card } from '../model/cards';
import { boardText } from '../text';
import { cardMark } from '../unsent/text';
import { CardFace } from './card-face';
import { CardRemarks } from './card-remarks';
import type { RowButtonLook } from './row-button';

interface StudentCardProps {
  card: Card;
  ticked: boolean;
  /** At the visit that comes next, at another, or off the route line. */
  at: 'next' | 'visit' | 'none';
  /** Nobody sees it: the list keeps it for the next child whom a search finds. */
  spare?: boolean;
  controls: BoardControls;
}

/** 하차 stands out only where it is what this child does next. */
function alightLook({ card, at }: StudentCardProps): RowButtonLook {
  if (card.status !== 'aboard' || card.direction === 'to_academy') return 'quiet';
  return at === 'visit' ? 'ready' : 'loud';
}

/** Every tap makes all the cards anew. */
function isUnchanged(before: StudentCardProps, after: StudentCardProps): boolean {
  return before.card.id === after.card.id && replaceEqualDeep(before, after) === before;
}

export const StudentCard = memo(function StudentCard(props: StudentCardProps): ReactNode {
  const { card, ticked, at, spare, controls } = props;
  const { id: studentId, label, confirmed } = card;
  const t = useText(boardText);
  const common = useText(commonText);
  const aboard = card.status === 'aboard';
  const words = { ...common.status, ...t.standing };
  const status: StatusLook & { label: string } = card.sending
    ? { icon: 'message', tone: 'caution', label: t.sending }
    : { ...STANDING_LOOKS[confirmed], label: words[confirmed] };
  // Where nobody has said that the child rides today, having no tap is no cause for red.
  const isGuess = confirmed === 'missed' && !card.stated;
  const { ink } = TONES[isGuess ? 'neutral' : (status.tone ?? 'neutral')];
  const unsent = card.unsent && cardMark(card.unsent);
  return (
    <CardFace
      name={card.name}
      nameInk={card.expectedToday || aboard ? 'ink' : 'inkSoft'}
      status={{ label: status.label, icon: status.icon, ink }}
      unsent={unsent}
      stopName={at === 'none' ? card.stopName : ''}
      onLine={at !== 'none'}
      tick={{
        spoken: [label, status.label, unsent].filter(Boolean).join(', '),
        checked: ticked,
        disabled: aboard,
        onPress: () => controls.tick(card),
      }}
      more={{ spoken: t.moreFor(label), onPress: () => controls.open({ kind: 'menu', studentId }) }}
      call={{
        spoken: t.callGuardian(label),
        urgent: card.failedNotices.length > 0,
        onPress: () => controls.open({ kind: 'call', studentId }),
      }}
      alight={{
        spoken: t.alightChild(label),
        label: t.alight,
        look: alightLook(props),
        onPress: () => controls.tap('alighting', [card]),
      }}
      testIdOf={(part) => (spare ? undefined : `${part}-${label}`)}
    >
      {!spare && <CardRemarks card={card} />}
    </CardFace>
  );
}, isUnchanged);
