import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

// Large system text enlarges a variant up to this size, so display sizes still fit their line.
const MAX_SCALED_FONT_SIZE = 36;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useColors();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        Math.max(MAX_SCALED_FONT_SIZE / variantStyle.fontSize, 1),
        MAX_FONT_SCALE,
      )}
      {...textProps}
      style={[
        styles.text,
        variantStyle,
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}

/** Secondary text under a title or beside a value. */
export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
});
