import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, RADIUS, SPACING, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useIsKeyStable } from '@/hooks/use-is-key-stable';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const DOUBLE_TAP_WINDOW_MS = 500;

interface ButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  isSmall?: boolean;
  /** Shares its row equally with the other buttons that fill. */
  fillsRow?: boolean;
  isLoading?: boolean;
  /**
   * Set it on a button that can appear under a finger. The button then ignores the second half of a
   * double tap after it mounts, and after each change of this value.
   */
  doubleTapKey?: string;
}

export function Button({
  label,
  icon,
  tone = 'primary',
  isSmall = false,
  fillsRow = false,
  isLoading = false,
  doubleTapKey,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isCompact = useIsCompact();
  const isKeyStable = useIsKeyStable(doubleTapKey, DOUBLE_TAP_WINDOW_MS);
  const isInDoubleTapWindow = doubleTapKey !== undefined && !isKeyStable;
  const { background, foreground } = TONES[tone];
  const hasSmallLabel = isSmall || (fillsRow && isCompact);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled === true || isLoading || isInDoubleTapWindow}
      {...touchableProps}
      style={[
        styles.button,
        isSmall && styles.small,
        fillsRow && styles.filling,
        disabled === true && styles.disabled,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} size={hasSmallLabel ? 18 : 20} color={foreground} />}
      <Text variant={hasSmallLabel ? 'denseStrong' : 'bodyStrong'} color={foreground} isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  small: { minHeight: CONTROL_HEIGHT.minimum },
  filling: { flex: 1, paddingHorizontal: SPACING.sm },
  disabled: { opacity: 0.5 },
});
