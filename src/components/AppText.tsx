import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';

import {preventUnitBreaks} from '../../domain/text/textFormat';
import {type TextVariant, typography} from '../theme/typography';
import {useTheme} from '../theme/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  /** Defaults to `textMuted` for captions and overlines, and to `text` otherwise. */
  color?: string;
  isCentered?: boolean;
  isStruckThrough?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  isCentered,
  isStruckThrough,
  style,
  children,
  ...textProps
}: AppTextProps): ReactElement {
  const {colors} = useTheme();
  const defaultColor =
    variant === 'caption' || variant === 'overline'
      ? colors.textMuted
      : colors.text;
  // Titles are already large; at 200% a single word would be wider than the screen.
  const maxFontScale = variant === 'display' || variant === 'title' ? 1.3 : 2;
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        {color: color ?? defaultColor},
        isCentered && styles.centered,
        isStruckThrough && styles.struckThrough,
        style,
      ]}>
      {variant === 'caption' && typeof children === 'string'
        ? preventUnitBreaks(children)
        : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {fontVariant: ['tabular-nums'], textAlign: 'left'},
  centered: {textAlign: 'center'},
  struckThrough: {textDecorationLine: 'line-through'},
});
