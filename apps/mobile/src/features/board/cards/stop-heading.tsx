import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import type { Card } from '../model/cards';
import { boardText } from '../text';
import { RouteLine, type Place } from './route-line';

export interface Heading {
  name: string;
  /** Absent for the children of other days, who are on no stop today. */
  place?: Place;
  first?: boolean;
  /** Whom "Board all" would board. */
  awaited?: Card[];
}

export const StopHeading = memo(function StopHeading({
  name,
  place,
  first,
  awaited,
  onBoard,
}: Heading & { onBoard: (cards: Card[]) => void }): ReactNode {
  const t = useText(boardText);
  const onLine = place !== undefined;
  return (
    <View style={styles.row}>
      <RouteLine place={place} above={onLine && !first} below={onLine} />
      <View style={styles.content}>
        <Text role="heading" aria-level={2} variant="strong" style={styles.name}>
          {name || t.noStop}
        </Text>
        {/* Its room is kept, so that the name never rewraps and moves the cards below. */}
        <View style={styles.action}>
          {awaited && awaited.length > 0 && (
            <Button
              label={t.boardAll(awaited.length)}
              aria-label={`${name || t.noStop} ${t.boardAll(awaited.length)}`}
              style={styles.button}
              onPress={() => onBoard(awaited)}
            />
          )}
        </View>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1, minHeight: 64, flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { flex: 1, paddingVertical: 8 },
  action: { width: '50%', minWidth: 144, alignItems: 'flex-end' },
  button: { paddingHorizontal: 12 },
});
