import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

export interface StrokesProps {
  /** On a 24 dp grid. */
  path: string;
  color: string;
  size: number;
}

export const Strokes = ({ path, color, size }: StrokesProps): ReactNode => (
  <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
    <Path d={path} stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
  </Svg>
);
