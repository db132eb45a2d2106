import { CANCEL_WINDOW } from '@pickup/core/runs/taps';
import { SECOND } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonText, useText } from '@/text';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { RADIUS, useColors } from '@/ui/theme';
import { useNow } from '@/ui/use-now';
import type { SendRow } from '../sends/pending-send';
import { sendQueue } from '../sends/use-sends';
import { boardText } from '../text';
import { keepSlots } from './slots';

/** Cancel is on the left and above the foot, since every button that sends is right or below. */
function Countdown({ send }: { send: SendRow }): ReactNode {
  const t = useText(boardText);
  const common = useText(commonText);
  const colors = useColors();
  const left = Math.min(CANCEL_WINDOW, send.tappedAt + CANCEL_WINDOW - useNow(SECOND / 4));
  const [first = '', ...others] = send.students.map(({ name }) => name);
  const who = others.length > 0 ? t.andOthers(first, others.length) : first;
  return (
    <View role="status" testID="countdown" style={[styles.bar, { backgroundColor: colors.ink }]}>
      <Button
        label={t.cancelSend}
        aria-label={`${t.cancelSend}: ${who} ${common.event[send.type]}`}
        testID={`cancel-${first}`}
        style={styles.cancel}
        onPress={() => sendQueue().cancel(send.localId)}
      />
      <Text variant="strong" color="ground" numberOfLines={2} style={styles.words}>
        {who} <Text color="ground">{common.event[send.type]}</Text>
      </Text>
      <Text aria-hidden variant="title" color="ground">
        {Math.max(1, Math.ceil(left / SECOND))}
      </Text>
    </View>
  );
}

interface CountdownsProps {
  sends: readonly SendRow[];
  /** Shown above them, where it hides no Cancel. */
  children: ReactNode;
}

export function Countdowns({ sends, children }: CountdownsProps): ReactNode {
  const scale = Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
  const counting = sends.filter(({ phase }) => phase === 'cancellable');
  const [held, setHeld] = useState<(string | null)[]>([]);
  const slots = keepSlots(
    held,
    counting.map(({ localId }) => localId),
  );
  if (JSON.stringify(slots) !== JSON.stringify(held)) setHeld(slots);
  return (
    <View style={[styles.stack, { bottom: 88 * scale }]}>
      {slots.map((id, slot) => {
        const send = counting.find(({ localId }) => localId === id);
        return (
          <View key={slot} style={[styles.slot, { height: 56 * scale }]}>
            {send && <Countdown key={id} send={send} />}
          </View>
        );
      })}
      <View style={styles.passive}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: 12,
    right: 12,
    gap: 4,
    flexDirection: 'column-reverse',
    pointerEvents: 'box-none',
  },
  slot: { pointerEvents: 'box-none' },
  passive: { pointerEvents: 'none' },
  bar: {
    flex: 1,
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
