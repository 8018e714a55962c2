import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from './theme';
import { ON_SOLID, TYPE, type Hue, type Palette } from './tokens';

export type Tone = Hue | 'text' | 'muted' | 'onSolid';

export function colorOf(tone: Tone, palette: Palette): string {
  if (tone === 'onSolid') return ON_SOLID;
  return tone === 'text' || tone === 'muted' ? palette[tone] : palette.ink[tone];
}

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  tone?: Tone;
  centered?: boolean;
}

export function Text({ variant = 'body', tone, centered, style, ...props }: TextProps): ReactElement {
  const color = colorOf(tone ?? (variant === 'meta' || variant === 'caption' ? 'muted' : 'text'), useTheme());
  return (
    <NativeText
      role={variant === 'title' || variant === 'section' ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        TYPE[variant],
        { color, flexShrink: 1, fontVariant: ['tabular-nums'] },
        centered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
