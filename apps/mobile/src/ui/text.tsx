import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, useInks, type Color } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  color?: Color;
}

export function Text({ variant = 'body', color = 'ink', style, ...props }: TextProps): ReactNode {
  const inks = useInks();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      style={[styles[variant], styles.figures, inks[color], style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ ...TYPE, figures: { fontVariant: ['tabular-nums'] } });
