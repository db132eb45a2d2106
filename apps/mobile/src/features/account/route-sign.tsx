import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Circle, G, Path, Svg } from '@/ui/svg';
import { useColors } from '@/ui/theme';

/** A yellow van on the route line, between a stop and the academy. */
export function RouteSign(): ReactNode {
  const { ink, ground, accent, onAccent } = useColors();
  return (
    <View aria-hidden style={{ aspectRatio: 340 / 104, marginBottom: 8 }}>
      <Svg width="100%" height="100%" viewBox="0 0 340 104">
        <G stroke={ink} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round" fill={ground}>
          <Path d="M2 100h336M30 100V50M276 100V50l28-22 28 22v50zM296 100V78h16v22" />
          <Circle cx={30} cy={34} r={16} />
          <Path d="M23 34h14" />
          <Path d="M98 88V40a10 10 0 0 1 10-10h88l20 28 14 6v24z" fill={accent} />
          <Circle cx={126} cy={88} r={10} />
          <Circle cx={202} cy={88} r={10} />
        </G>
        <Path d="M108 40h22v19h-22zM136 40h22v19h-22zM164 40h27l13 19h-40z" fill={onAccent} />
      </Svg>
    </View>
  );
}
