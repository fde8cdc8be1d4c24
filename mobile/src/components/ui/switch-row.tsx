import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, since the system's own is below the 44-point touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      hasChevron={false}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.checked,
            rowProps.disabled && styles.disabled,
            { backgroundColor: value ? colors.primary : colors.controlBorder },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.onPitch }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 2, borderRadius: RADIUS.pill },
  checked: { alignItems: 'flex-end' },
  disabled: { opacity: 0.5 },
  thumb: { width: 27, height: 27, borderRadius: RADIUS.pill },
});
