import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getTextStyle, textVariants, useTheme, type ColorName, type TextVariant } from '@/design';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to `textSecondary` for `caption` and `micro`, and to `text` otherwise. */
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Takes the remaining width of a `Row`. */
  flex?: boolean;
}

export function Text({ variant = 'body', color, align, flex, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const { i18n } = useTranslation();
  const defaultColor = variant === 'caption' || variant === 'micro' ? 'textSecondary' : 'text';
  const content = Children.toArray(props.children)
    .filter((child) => typeof child === 'string')
    .join('');
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={textVariants[variant].maxScale}
      {...props}
      style={[
        getTextStyle(variant, i18n.language, content),
        { color: colors[color ?? defaultColor], textAlign: align },
        flex ? { flex: 1 } : { flexShrink: 1 },
        style,
      ]}
    />
  );
}
