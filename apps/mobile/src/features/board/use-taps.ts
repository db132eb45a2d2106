import { judgeTap, type NoticeType } from '@pickup/core/runs/taps';
import { SECOND } from '@pickup/core/seoul-time';
import { useEffect, useState, type ReactNode } from 'react';
import { useStartGate } from '@/features/location';
import { buzz } from '@/platform/haptics';
import type { Card } from './model/cards';
import { refusalText } from './unsent/text';
import { useCrewActions, type CrewActions } from './use-crew-actions';

export interface Taps {
  send: CrewActions['tap'];
  /** Why the last tap was blocked, and for whom, for a few seconds. */
  blocked: { message: string; studentIds: string[] } | null;
  /** What is asked before a first boarding. */
  sheets: ReactNode;
}

/** Judges a tap as the server will, and sends it for the children whom it applies to. */
export function useTaps(routeId: string, onSent: (first: Card) => void): Taps {
  const crew = useCrewActions(routeId);
  const gate = useStartGate('boarding');
  const [blocked, setBlocked] = useState<Taps['blocked']>(null);
  useEffect(() => {
    if (!blocked) return;
    const timer = setTimeout(() => setBlocked(null), 4 * SECOND);
    return () => clearTimeout(timer);
  }, [blocked]);

  function tap(type: NoticeType, tapped: readonly Card[], receivedBy?: string): void {
    const now = Date.now();
    const studentIds = tapped.map(({ id }) => id);
    const { accepted, skipped } = judgeTap(tapped, { type, studentIds, tappedAt: now }, now);
    const lines = skipped.map(({ studentId, reason }) => {
      return `${tapped.find(({ id }) => id === studentId)?.label ?? ''}: ${refusalText(reason)}`;
    });
    const skippedIds = skipped.map(({ studentId }) => studentId);
    setBlocked(lines.length > 0 ? { message: lines.join('\n'), studentIds: skippedIds } : null);

    const [first] = accepted;
    if (first) {
      crew.tap(type, accepted, receivedBy);
      onSent(first);
    } else {
      buzz('failure');
    }
  }

  return {
    blocked,
    sheets: gate.sheets,
    send(type, tapped, receivedBy) {
      if (type === 'boarding') gate.pass(() => tap(type, tapped));
      else tap(type, tapped, receivedBy);
    },
  };
}
