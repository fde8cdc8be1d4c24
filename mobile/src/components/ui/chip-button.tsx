import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CONTROL_HEIGHT } from '@/constants/theme';

import { Chip, type ChipProps } from './chip';
import { Touchable } from './touchable';

export function ChipButton({
  onPress,
  ...chipProps
}: ChipProps & { onPress: () => void }): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Chip {...chipProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: CONTROL_HEIGHT.minimum,
    justifyContent: 'center',
    marginVertical: -6,
  },
});
