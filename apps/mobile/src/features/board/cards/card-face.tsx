import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from '@/ui/button';
import { CheckMark } from '@/ui/checkbox';
import { Icon, type IconName } from '@/ui/icon';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { useColors, type Color } from '@/ui/theme';
import { RouteLine } from './route-line';
import { RowButton, type RowButtonLook } from './row-button';
import { CARD_HEIGHT } from './sizes';

export interface CardButton {
  spoken: string;
  onPress: () => void;
}

export interface CardFaceProps {
  name: string;
  nameInk: Color;
  status: { label: string; icon: IconName; ink: Color };
  unsent: string | undefined;
  stopName: string;
  onLine: boolean;
  tick: CardButton & { checked: boolean; disabled: boolean };
  more: CardButton;
  call: CardButton & { urgent: boolean };
  alight: CardButton & { label: string; look: RowButtonLook };
  testIdOf: (part: string) => string | undefined;
  /** Below the rest. */
  children: ReactNode;
}

/** How a card is laid out. It decides nothing, and its web twin must look the same. */
export function CardFace(props: CardFaceProps): ReactNode {
  const { status, unsent, stopName, tick, more, call, alight, testIdOf } = props;
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      testID={testIdOf('card')}
      style={[styles.card, tick.checked && { backgroundColor: colors.accentSoft }]}
    >
      {props.onLine && <RouteLine above below />}
      <View style={[styles.body, { borderColor: colors.line }]}>
        <Pressable
          role="checkbox"
          aria-label={tick.spoken}
          aria-checked={tick.checked}
          disabled={tick.disabled}
          testID={testIdOf('tick')}
          onPress={tick.onPress}
          style={({ pressed }) => [
            styles.child,
            // With large text the buttons wrap to a line of their own.
            { flexBasis: 124 * fontScale },
            pressed && styles.pressed,
          ]}
        >
          {tick.disabled ? <View style={styles.noBox} /> : <CheckMark checked={tick.checked} />}
          <View style={styles.words}>
            <Text variant="name" style={styles.name} color={props.nameInk}>
              {props.name}
            </Text>
            {/* As wide for every status, so that a change never rewraps the card. */}
            <View style={{ width: 84 * fontScale }}>
              <View testID={testIdOf('status')} style={styles.status}>
                <Icon name={status.icon} color={status.ink} size={16} />
                <Text variant="label" color={status.ink} style={styles.name}>
                  {status.label}
                </Text>
              </View>
              {unsent !== undefined && (
                <Text
                  testID={testIdOf('unsent')}
                  variant="label"
                  color="danger"
                  style={styles.unsent}
                >
                  {unsent}
                </Text>
              )}
            </View>
            {stopName !== '' && (
              <Text variant="small" color="inkSoft" style={styles.stop}>
                {stopName}
              </Text>
            )}
          </View>
        </Pressable>
        <View style={styles.buttons}>
          <IconButton icon="more" label={more.spoken} onPress={more.onPress} />
          <IconButton
            icon="phone"
            kind={call.urgent ? 'danger' : 'plain'}
            label={call.spoken}
            testID={testIdOf('call')}
            onPress={call.onPress}
          />
          <RowButton
            label={alight.label}
            aria-label={alight.spoken}
            look={alight.look}
            testID={testIdOf('alight')}
            onPress={alight.onPress}
          />
        </View>
        {props.children}
      </View>
    </View>
  );
}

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
