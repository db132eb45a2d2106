import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonText, useText } from '@/text';
import { IconButton } from '@/ui/button';
import { CheckMark } from '@/ui/checkbox';
import type { ChipProps } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { pressOnSpace } from '@/ui/press-on-space';
import { Pressable } from '@/ui/pressable';
import { STANDING_LOOKS } from '@/ui/status-looks';
import { Text } from '@/ui/text';
import { TONES, useColors } from '@/ui/theme';
import type { BoardControls } from '../controls';
import type { Card } from '../model/cards';
import { boardText } from '../text';
import { cardMark } from '../unsent/text';
import { CardRemarks } from './card-remarks';
import { RouteLine } from './route-line';
import { RowButton, type RowButtonLook } from './row-button';

export const CARD_HEIGHT = 51;

interface StudentCardProps {
  card: Card;
  ticked: boolean;
  /** At the visit that comes next, at another, or off the route line. */
  at: 'next' | 'visit' | 'none';
  controls: BoardControls;
}

/** 하차 stands out only where it is what this child does next. */
function alightLook({ card, at }: StudentCardProps): RowButtonLook {
  if (card.status !== 'aboard' || card.direction === 'to_academy') return 'quiet';
  return at === 'visit' ? 'ready' : 'loud';
}

export const StudentCard = memo(function StudentCard(props: StudentCardProps): ReactNode {
  const { card, ticked, at, controls } = props;
  const { id: studentId, label, confirmed, unsent } = card;
  const t = useText(boardText);
  const common = useText(commonText);
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const aboard = card.status === 'aboard';
  const tick = (): void => controls.tick(card);
  const words = { ...common.status, ...t.standing };
  const status: ChipProps = card.sending
    ? { icon: 'message', tone: 'caution', label: t.sending }
    : { ...STANDING_LOOKS[confirmed], label: words[confirmed] };
  // Where nobody has said that the child rides today, having no tap is no cause for red.
  const isGuess = confirmed === 'missed' && !card.stated;
  const { ink } = TONES[isGuess ? 'neutral' : (status.tone ?? 'neutral')];
  return (
    <View
      testID={`card-${label}`}
      style={[styles.card, ticked && { backgroundColor: colors.accentSoft }]}
    >
      {at !== 'none' && <RouteLine above below />}
      <View style={[styles.body, { borderColor: colors.line }]}>
        <Pressable
          role="checkbox"
          aria-label={[label, status.label, unsent && cardMark(unsent)].filter(Boolean).join(', ')}
          aria-checked={ticked}
          disabled={aboard}
          testID={`tick-${label}`}
          onPress={tick}
          onKeyDown={aboard ? undefined : pressOnSpace(tick)}
          style={({ pressed }) => [
            styles.child,
            // With large text the buttons wrap to a line of their own.
            { flexBasis: 124 * fontScale },
            pressed && styles.pressed,
          ]}
        >
          {aboard ? <View style={styles.noBox} /> : <CheckMark checked={ticked} />}
          <View style={styles.words}>
            <Text
              variant="name"
              style={styles.name}
              color={card.expectedToday || aboard ? 'ink' : 'inkSoft'}
            >
              {card.name}
            </Text>
            {/* As wide for every status, so that a change never rewraps the card. */}
            <View style={{ width: 84 * fontScale }}>
              <View testID={`status-${label}`} style={styles.status}>
                {status.icon && <Icon name={status.icon} color={ink} size={16} />}
                <Text variant="label" color={ink} style={styles.name}>
                  {status.label}
                </Text>
              </View>
              {unsent && (
                <Text
                  testID={`unsent-${label}`}
                  variant="label"
                  color="danger"
                  style={styles.unsent}
                >
                  {cardMark(unsent)}
                </Text>
              )}
            </View>
            {at === 'none' && card.stopName !== '' && (
              <Text variant="small" color="inkSoft" style={styles.stop}>
                {card.stopName}
              </Text>
            )}
          </View>
        </Pressable>
        <View style={styles.buttons}>
          <IconButton
            icon="more"
            label={t.moreFor(label)}
            testID={`more-${label}`}
            onPress={() => controls.open({ kind: 'menu', studentId })}
          />
          <IconButton
            icon="phone"
            kind={card.failedNotices.length > 0 ? 'danger' : 'plain'}
            label={t.callGuardian(label)}
            testID={`call-${label}`}
            onPress={() => controls.open({ kind: 'call', studentId })}
          />
          <RowButton
            label={t.alight}
            aria-label={t.alightChild(label)}
            look={alightLook(props)}
            testID={`alight-${label}`}
            onPress={() => controls.tap('alighting', [card])}
          />
        </View>
        <CardRemarks card={card} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', marginHorizontal: -12, paddingHorizontal: 12 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    borderTopWidth: 1,
  },
  child: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: CARD_HEIGHT - 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 3,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  name: { flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  unsent: { fontSize: 13, lineHeight: 16 },
  stop: { width: '100%' },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  noBox: { width: 28 },
  pressed: { opacity: 0.5 },
});
