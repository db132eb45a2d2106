import { isAboard, isAwaited } from '@pickup/core/runs/standing';
import { skipReason, type NoticeType, type SkipReason } from '@pickup/core/runs/taps';
import type { Card } from './cards';

export interface MenuTap {
  type: Exclude<NoticeType, 'boarding'>;
  /** It is what a ride in this direction can lead to. Any other asks before it sends. */
  fits: boolean;
  refusal: SkipReason | null;
}

/** The taps in a card's menu. */
export function menuTaps(card: Card, now: number): MenuTap[] {
  const offer = (type: MenuTap['type'], fits: boolean): MenuTap => ({
    type,
    fits,
    refusal: skipReason(card, { type, studentIds: [card.id], tappedAt: now }, now),
  });
  const taps = [
    offer('arrival', card.direction !== 'from_academy'),
    offer('walking_departure', card.direction !== 'to_academy'),
  ];
  if (isAwaited(card)) taps.unshift(offer('no_show', true));
  if (isAboard(card) && card.direction === 'from_academy') taps.unshift(offer('alighting', true));
  return taps;
}
