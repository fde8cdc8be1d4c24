import { Picker } from '@react-native-picker/picker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';

import { CONTROL_HEIGHT, SPACING } from '@/constants/theme';
import { TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { type FieldProps, OutlinedField } from './field';
import { Icon } from './icon';
import type { Option } from './pill-tabs';
import { Text } from './text';
import { Touchable } from './touchable';

interface SelectFieldProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value;
  disabled?: boolean;
  onChange: (value: Value) => void;
}

export function SelectField<Value extends string>({
  options,
  value,
  disabled = false,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const colors = useColors();
  const [isExpanded, setIsExpanded] = useState(false);
  // The iOS picker is a tall wheel, so it stays collapsed until the field is tapped.
  const isCollapsible = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label ?? '';
  return (
    <OutlinedField {...fieldProps} isFocused={isExpanded}>
      {isCollapsible && (
        <Touchable
          aria-label={`${fieldProps.label}, ${selectedLabel}`}
          aria-expanded={isExpanded}
          disabled={disabled}
          onPress={() => {
            Keyboard.dismiss();
            setIsExpanded(!isExpanded);
          }}
          style={styles.summary}
        >
          <Text color={disabled ? 'secondaryText' : 'text'}>{selectedLabel}</Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </Touchable>
      )}
      {(!isCollapsible || isExpanded) && (
        <Picker
          accessibilityLabel={fieldProps.label}
          selectedValue={value}
          enabled={!disabled}
          onValueChange={(selectedValue) => onChange(selectedValue)}
          dropdownIconColor={colors.secondaryText}
          itemStyle={{ color: colors.text }}
          style={[styles.picker, { color: colors.text, backgroundColor: colors.surface }]}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} {...option} />
          ))}
        </Picker>
      )}
    </OutlinedField>
  );
}

const styles = StyleSheet.create({
  summary: {
    minHeight: CONTROL_HEIGHT.field - 2,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 14,
  },
  picker: {
    ...TEXT_VARIANTS.body,
    minHeight: CONTROL_HEIGHT.field - 2,
    marginHorizontal: SPACING.sm,
    borderWidth: 0,
  },
});
