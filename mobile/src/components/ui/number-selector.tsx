import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkewedTile } from './skewed-tile';
import { Touchable } from './touchable';

interface NumberSelectorProps {
  /** The accessibility label of the group. */
  label: string;
  options: readonly number[];
  value: number;
  /** Options above it are disabled. */
  maxValue?: number;
  getOptionLabel: (option: number) => string;
  onChange: (value: number) => void;
}

export function NumberSelector({
  label,
  options,
  value,
  maxValue = Infinity,
  getOptionLabel,
  onChange,
}: NumberSelectorProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-label={getOptionLabel(option)}
          aria-checked={option === value}
          disabled={option > maxValue}
          hitSlop={2}
          onPress={() => onChange(option)}
          style={[styles.option, option > maxValue && styles.disabled]}
        >
          <SkewedTile
            value={option}
            size="medium"
            tone={option === value ? 'primary' : 'neutral'}
          />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row' },
  option: { flex: 1, paddingHorizontal: 3 },
  disabled: { opacity: 0.35 },
});
