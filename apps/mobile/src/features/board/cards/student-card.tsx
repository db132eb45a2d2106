import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonText, useText } from '@/text';
import { IconButton } from '@/ui/button';
import { CheckMark } from '@/ui/checkbox';
import { Chip, type ChipProps } from '@/ui/chip';
import { STATUS_LOOKS } from '@/ui/status-looks';
import { pressOnSpace } from '@/ui/press-on-space';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { RADIUS, useColors } from '@/ui/theme';
import type { Card } from '../model/cards';
import { boardText } from '../text';
import { CardRemarks } from './card-remarks';
import { RouteLine } from './route-line';

export interface CardActions {
  tick: (card: Card) => void;
  alight: (card: Card) => void;
  call: (card: Card) => void;
  more: (card: Card) => void;
  board: (cards: Card[]) => void;
}

interface StudentCardProps {
  card: Card;
  ticked: boolean;
  onLine: boolean;
  actions: CardActions;
}

export const StudentCard = memo(function StudentCard(props: StudentCardProps): ReactNode {
  const { card, ticked, onLine, actions } = props;
  const { label, status } = card;
  const t = useText(boardText);
  const common = useText(commonText);
  const colors = useColors();
  // With large text the buttons wrap to a line of their own.
  const flexBasis = 136 * useWindowDimensions().fontScale;
  const aboard = status === 'aboard';
  const tick = (): void => actions.tick(card);
  const chip: ChipProps = card.sending
    ? { icon: 'message', tone: 'caution', label: t.sending }
    : { ...STATUS_LOOKS[status], label: common.status[status] };
  return (
    <View
      testID={`card-${label}`}
      style={[styles.card, ticked && { backgroundColor: colors.accentSoft }]}
    >
      <RouteLine above={onLine} below={onLine} />
      <View style={[styles.body, { borderColor: colors.line }]}>
        <View style={styles.controls}>
          <Pressable
            role="checkbox"
            aria-label={`${label}, ${chip.label}`}
            aria-checked={ticked}
            disabled={aboard}
            testID={`tick-${label}`}
            onPress={tick}
            onKeyDown={aboard ? undefined : pressOnSpace(tick)}
            style={({ pressed }) => [styles.child, { flexBasis }, pressed && styles.pressed]}
          >
            {aboard ? <View style={styles.noBox} /> : <CheckMark checked={ticked} />}
            <View style={styles.words}>
              <View style={styles.nameLine}>
                <Text
                  variant="name"
                  style={styles.name}
                  color={card.expectedToday || aboard ? 'ink' : 'inkSoft'}
                >
                  {card.name}
                </Text>
                <Text
                  variant="small"
                  color="inkSoft"
                  numberOfLines={onLine ? 1 : undefined}
                  style={styles.stop}
                >
                  {card.stopName}
                </Text>
              </View>
              <Chip {...chip} testID={`status-${label}`} />
            </View>
          </Pressable>
          <View style={styles.buttons}>
            <IconButton
              icon="more"
              label={t.moreFor(label)}
              testID={`more-${label}`}
              onPress={() => actions.more(card)}
            />
            <IconButton
              icon="phone"
              kind={card.failedNotices.length > 0 ? 'danger' : 'plain'}
              label={t.callGuardian(label)}
              testID={`call-${label}`}
              onPress={() => actions.call(card)}
            />
            <Pressable
              role="button"
              aria-label={t.alightChild(label)}
              testID={`alight-${label}`}
              onPress={() => actions.alight(card)}
              style={({ pressed }) => [
                styles.alight,
                { backgroundColor: aboard ? colors.aboard : colors.sunken },
                pressed && styles.pressed,
              ]}
            >
              <Text variant={aboard ? 'strong' : 'body'} color={aboard ? 'ground' : 'inkSoft'}>
                {t.alight}
              </Text>
            </Pressable>
          </View>
        </View>
        <CardRemarks card={card} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginHorizontal: -12, paddingHorizontal: 12 },
  body: { flex: 1, borderTopWidth: 1 },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  child: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
  },
  name: { flexShrink: 1 },
  words: { flex: 1, gap: 2 },
  stop: { flex: 1 },
  nameLine: { flexDirection: 'row', alignItems: 'baseline', columnGap: 6 },
  buttons: { flexDirection: 'row', alignItems: 'center', paddingVertical: 4 },
  alight: {
    minWidth: 60,
    minHeight: 56,
    marginLeft: 4,
    paddingHorizontal: 4,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  noBox: { width: 28 },
  pressed: { opacity: 0.5 },
});
