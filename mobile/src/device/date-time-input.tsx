import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet, Text } from 'react-native';

import { FONT_FAMILIES } from '@/constants/fonts';
import { COLORS } from '@/constants/theme';

import { DateTimeSheet } from './date-time-sheet';
import type { DateTimeInputProps } from './device-services';

export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { mode, label, value, displayText, colorScheme, onChange } = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value,
        onValueChange: (_event, date) => onChange(date),
      });
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={displayText}
        onPress={openPicker}
        style={({ pressed }) => [styles.field, pressed && styles.pressed]}
      >
        <Text style={[styles.text, { color: COLORS[colorScheme].text }]}>{displayText}</Text>
      </Pressable>
      {Platform.OS === 'ios' && (
        <DateTimeSheet {...props} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: 14,
  },
  pressed: { opacity: 0.6 },
  text: { fontFamily: FONT_FAMILIES.regular, fontSize: 16 },
});
