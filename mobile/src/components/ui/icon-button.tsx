import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, CONTROL_HEIGHT, RADIUS, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends TouchableProps {
  /** The accessibility label. */
  label: string;
  icon: IconName;
  /** Without a tone, the button has no background and draws its icon in `color`. */
  tone?: Tone;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  label,
  icon,
  tone,
  color,
  iconSize = 22,
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const colorPair = tone && TONES[tone];
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[
        styles.button,
        touchableProps.disabled === true && styles.disabled,
        colorPair && { backgroundColor: colors[colorPair.background] },
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={colorPair?.foreground ?? color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: CONTROL_HEIGHT.minimum,
    height: CONTROL_HEIGHT.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.4 },
});
