import { CANCEL_WINDOW, type NoticeType } from '@pickup/core/runs/taps';
import { SECOND } from '@pickup/core/seoul-time';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { crewLog, logState } from '@/log';
import { isCancellable, type LogEntry } from '@/log/entry';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { RADIUS, useColors } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import { boardText } from '../text';
import { keepSlots } from './slots';

const FOOT_HEIGHT = 80;
const SLOT_HEIGHT = 60;
const SLOT_GAP = 4;

interface CountdownProps {
  tap: LogEntry;
  type: NoticeType;
  place: { bottom: number; height: number };
}

/** Cancel is on the left and above the foot, since every button that sends is right or below. */
function Countdown({ tap, type, place }: CountdownProps): ReactNode {
  const t = useText(boardText);
  const common = useText(commonText);
  const colors = useColors();
  const left = Math.min(CANCEL_WINDOW, tap.madeAt + CANCEL_WINDOW - useNow(SECOND / 4));
  const [first = '', ...others] = Object.values(tap.labels);
  const who = others.length > 0 ? t.andOthers(first, others.length) : first;
  return (
    <View
      role="status"
      testID="countdown"
      style={[styles.bar, place, { backgroundColor: colors.ink }]}
    >
      <Button
        label={t.cancelSend}
        aria-label={`${t.cancelSend}: ${who} ${common.event[type]}`}
        testID={`cancel-${first}`}
        style={styles.cancel}
        onPress={() => crewLog().cancel(tap.localId)}
      />
      <Text variant="strong" color="ground" numberOfLines={2} style={styles.words}>
        {who} <Text color="ground">{common.event[type]}</Text>
      </Text>
      <Text aria-hidden variant="title" color="ground">
        {Math.max(1, Math.ceil(left / SECOND))}
      </Text>
    </View>
  );
}

interface CountdownsProps {
  /** The foot of the board. However it changes, no Cancel moves. */
  children: ReactNode;
}

export function Countdowns({ children }: CountdownsProps): ReactNode {
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
  const counting = useStore(logState).entries.filter(isCancellable);
  const [held, setHeld] = useState<(string | null)[]>([]);
  const slots = keepSlots(
    held,
    counting.map(({ localId }) => localId),
  );
  if (JSON.stringify(slots) !== JSON.stringify(held)) setHeld(slots);
  // A countdown is drawn over the list at once, and the list makes room for it a moment later.
  const room = useDeferredValue(slots.length);
  const heightOf = (count: number): number => (FOOT_HEIGHT + count * SLOT_HEIGHT) * scale;
  return (
    <View style={[styles.dock, room > 0 && { minHeight: heightOf(room) }]}>
      {children}
      {slots.map((id, slot) => {
        const tap = counting.find(({ localId }) => localId === id);
        const place = { bottom: heightOf(slot), height: SLOT_HEIGHT * scale - SLOT_GAP };
        return (
          tap?.deed.kind === 'tap' && (
            <Countdown key={id} tap={tap} type={tap.deed.type} place={place} />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { justifyContent: 'flex-end' },
  bar: {
    position: 'absolute',
    left: 12,
    right: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 4,
    paddingRight: 16,
    borderRadius: RADIUS + 4,
  },
  cancel: { maxWidth: '45%', paddingHorizontal: 12, paddingVertical: 0, borderWidth: 0 },
  words: { flex: 1 },
});
