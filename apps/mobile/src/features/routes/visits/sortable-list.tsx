import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { RADIUS, TARGET, useColors } from '@/ui/theme';
import { routesText } from '../text';
import { landingPlace, offsetOf, type Drag } from './drag';
import { Handle } from './handle';

interface SortableListProps {
  rows: readonly { key: string; label: string; content: ReactNode }[];
  onMove: (from: number, to: number) => void;
}

/** Rows that move by their handles: dragged, by the arrow keys, or by two buttons that a tap shows. */
export function SortableList({ rows, onMove }: SortableListProps): ReactNode {
  const t = useText(routesText);
  const colors = useColors();
  const [heightOf, setHeightOf] = useState<Record<string, number>>({});
  const [drag, setDrag] = useState<Drag>();
  const [tappedKey, setTappedKey] = useState<string>();
  const heights = rows.map(({ key }) => heightOf[key] ?? TARGET);

  function move(from: number, to: number): void {
    if (to !== from && rows[to]) onMove(from, to);
  }

  return (
    <View>
      {rows.map(({ key, label, content }, from) => {
        const stepButton = (icon: 'up' | 'down', word: string, to: number): ReactNode => (
          <Button
            icon={icon}
            label={word}
            aria-label={`${word}: ${label}`}
            disabled={!rows[to]}
            onPress={() => move(from, to)}
          />
        );
        const lifted = drag ? drag.from === from : tappedKey === key;
        return (
          <View
            key={key}
            onLayout={({ nativeEvent: { layout } }) =>
              setHeightOf((known) => ({ ...known, [key]: layout.height }))
            }
            style={[
              styles.row,
              lifted && { zIndex: 1, backgroundColor: colors.accentSoft },
              drag && { transform: [{ translateY: offsetOf(from, drag, heights) }] },
            ]}
          >
            <View style={styles.line}>
              <Handle
                label={`${t.order}: ${label}`}
                place={from + 1}
                count={rows.length}
                onDrag={(distance) => setDrag(distance === null ? undefined : { from, distance })}
                onDrop={(distance) => move(from, landingPlace({ from, distance }, heights))}
                onStep={(step) => move(from, from + step)}
                onTap={() => setTappedKey(tappedKey === key ? undefined : key)}
              />
              {content}
            </View>
            {tappedKey === key && (
              <Inline style={styles.steps}>
                {stepButton('up', t.earlier, from - 1)}
                {stepButton('down', t.later, from + 1)}
              </Inline>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 4, borderRadius: RADIUS },
  line: { flexDirection: 'row', alignItems: 'flex-start' },
  steps: { paddingTop: 8, paddingBottom: 4, paddingLeft: TARGET },
});
