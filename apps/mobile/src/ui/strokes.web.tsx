import type { ReactNode } from 'react';
import type { StrokesProps } from './strokes';

/** The browser's own element costs far less than react-native-svg, and every card has several. */
export const Strokes = ({ path, color, size }: StrokesProps): ReactNode => (
  <svg
    aria-hidden
    width={size}
    height={size}
    viewBox="0 0 24 24"
    fill="none"
    style={{ flexShrink: 0 }}
  >
    <path d={path} stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round" />
  </svg>
);
