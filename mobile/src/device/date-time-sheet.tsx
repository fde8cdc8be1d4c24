import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONT_FAMILIES } from '@/constants/fonts';
import { COLORS, RADIUS, SPACING } from '@/constants/theme';

import type { DateTimeInputProps } from './device-services';

// The same in English and Spanish.
const DONE_LABEL = 'OK';

interface DateTimeSheetProps extends DateTimeInputProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Presents the iOS picker, which is a view and not a dialog. Each change applies immediately. */
export function DateTimeSheet({
  mode,
  label,
  value,
  locale,
  colorScheme,
  isOpen,
  onChange,
  onClose,
}: DateTimeSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const colors = COLORS[colorScheme];

  return (
    <Modal transparent animationType="fade" visible={isOpen} onRequestClose={onClose}>
      <Pressable accessible={false} onPress={onClose} style={styles.backdrop} />
      <View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <Text role="heading" style={[styles.headerText, styles.title, { color: colors.text }]}>
            {label}
          </Text>
          <Pressable
            role="button"
            onPress={onClose}
            style={({ pressed }) => [styles.doneButton, pressed && styles.pressed]}
          >
            <Text style={[styles.headerText, { color: colors.primary }]}>{DONE_LABEL}</Text>
          </Pressable>
        </View>
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={value}
          locale={locale}
          themeVariant={colorScheme}
          accentColor={colors.primary}
          onValueChange={(_event, date) => onChange(date)}
          style={styles.picker}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  sheet: { marginTop: 'auto', borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.lg },
  headerText: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16 },
  title: { flex: 1 },
  doneButton: { padding: SPACING.lg },
  pressed: { opacity: 0.6 },
  picker: { alignSelf: 'center' },
});
