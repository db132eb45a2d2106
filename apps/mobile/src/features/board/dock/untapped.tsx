import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText, useText } from '@/text';
import { IconButton } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/text';
import { RADIUS, useColors } from '@/ui/theme';
import { RowButton } from '../cards/row-button';
import type { BoardControls } from '../controls';
import type { Card } from '../model/cards';
import { boardText } from '../text';

interface UntappedProps {
  cards: readonly Card[];
  controls: BoardControls;
}

/** Asks about each child whom an ended run expected and never tapped. Only the answers end it. */
export function Untapped({ cards, controls }: UntappedProps): ReactNode {
  const t = useText(boardText);
  const common = useText(commonText);
  const colors = useColors();
  if (cards.length === 0) return null;
  return (
    <View testID="untapped" style={[styles.panel, { backgroundColor: colors.dangerSoft }]}>
      <Text role="alert" variant="strong" color="danger">
        {t.untapped}
      </Text>
      {cards.map((card) => (
        <Inline key={card.id} gap={0} testID={`untapped-${card.label}`} style={styles.row}>
          <Text variant="name" style={styles.words}>
            {card.label} <Text variant="small">{card.sending ? t.sending : card.stopName}</Text>
          </Text>
          <IconButton
            icon="more"
            label={t.otherAnswer(card.label)}
            onPress={() => controls.open({ kind: 'menu', studentId: card.id })}
          />
          <IconButton
            icon="phone"
            label={t.askGuardian(card.label)}
            onPress={() => controls.open({ kind: 'call', studentId: card.id })}
          />
          <RowButton
            look={card.sending ? 'quiet' : 'outlined'}
            label={common.event.no_show}
            aria-label={`${card.label} ${common.event.no_show}`}
            onPress={() => controls.tap('no_show', [card])}
          />
        </Inline>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: 12, paddingBottom: 4, borderRadius: RADIUS },
  row: { justifyContent: 'flex-end' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
});
