import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsCompact } from '@/hooks/use-is-compact';

import { Text } from './text';
import { TAB_ROLE, Touchable } from './touchable';

const MAX_EQUAL_WIDTH_COUNT = 3;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface PillTabsProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** The pills share the width, equally where there is room, and scroll when they overflow it. */
export function PillTabs<Value extends string>({
  options,
  value,
  onChange,
}: PillTabsProps<Value>): ReactNode {
  const colors = useColors();
  const hasEqualWidths = !useIsCompact() && options.length <= MAX_EQUAL_WIDTH_COUNT;
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.content, hasEqualWidths && styles.fittedContent]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const { background, foreground } = isSelected ? TONES.selected : TONES.neutral;
        return (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, hasEqualWidths && styles.equalTab]}
          >
            <View style={[styles.pill, { backgroundColor: colors[background] }]}>
              <Text variant="denseMedium" color={foreground}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  fittedContent: { width: '100%' },
  tab: { flexGrow: 1, paddingVertical: 3 },
  equalTab: { flexBasis: 0 },
  pill: {
    minHeight: 38,
    minWidth: 60,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
