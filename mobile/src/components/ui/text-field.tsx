import { type ComponentPropsWithRef, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';

import { CONTROL_HEIGHT, SPACING } from '@/constants/theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { type FieldProps, OutlinedField } from './field';
import { IconButton } from './icon-button';
import { Row } from './layout';

// iOS keeps a multiline field above the keyboard only when it grows instead of scrolling.
const SCROLLS_MULTILINE_TEXT = Platform.OS !== 'ios';

type InputProps = ComponentPropsWithRef<typeof TextInput>;
export type TextFieldProps = FieldProps & InputProps;

export function ThemedInput({ style, ...inputProps }: InputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

export function TextField({
  label,
  hint,
  error,
  secureTextEntry = false,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <OutlinedField label={label} hint={hint} error={error} isFocused={isFocused}>
      <Row gap="xs">
        <ThemedInput
          aria-label={label}
          scrollEnabled={SCROLLS_MULTILINE_TEXT}
          secureTextEntry={secureTextEntry && !isRevealed}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
          style={[styles.boxedInput, inputProps.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </Row>
    </OutlinedField>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  boxedInput: {
    minHeight: CONTROL_HEIGHT.field - 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  multiline: {
    minHeight: 84,
    maxHeight: SCROLLS_MULTILINE_TEXT ? 180 : undefined,
    textAlignVertical: 'top',
  },
});
