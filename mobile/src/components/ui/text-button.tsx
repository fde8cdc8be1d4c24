import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, CONTROL_HEIGHT } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface TextButtonProps extends TouchableProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function TextButton({
  label,
  icon,
  color = 'primary',
  style,
  ...touchableProps
}: TextButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.button, touchableProps.disabled === true && styles.disabled, style]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="denseStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT.minimum,
    minWidth: CONTROL_HEIGHT.minimum,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  disabled: { opacity: 0.5 },
});
