import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateTimeInputProps } from '@/device/device-services';
import { ColorSchemeContext } from '@/hooks/use-colors';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useFormatter } from '@/hooks/use-formatter';

import { type FieldProps, OutlinedField } from './field';
import { Icon } from './icon';

type DateTimeFieldProps = FieldProps & Pick<DateTimeInputProps, 'mode' | 'value' | 'onChange'>;

export function DateTimeField({
  label,
  hint,
  error,
  ...inputProps
}: DateTimeFieldProps): ReactNode {
  const { DateTimeInput } = useDeviceServices();
  const { locale, formatFullDate, formatTime } = useFormatter();
  const colorScheme = use(ColorSchemeContext);
  const formatValue = inputProps.mode === 'date' ? formatFullDate : formatTime;
  return (
    <OutlinedField label={label} hint={hint} error={error}>
      <DateTimeInput
        {...inputProps}
        label={label}
        displayText={formatValue(inputProps.value)}
        locale={locale}
        colorScheme={colorScheme}
      />
      <View style={styles.icon}>
        <Icon name={inputProps.mode === 'date' ? 'calendar-outline' : 'time-outline'} />
      </View>
    </OutlinedField>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', right: 14, pointerEvents: 'none' },
});
