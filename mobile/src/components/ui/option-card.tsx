import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

interface OptionCardProps extends ListRowProps {
  /** When defined, the card is a radio button. */
  isSelected?: boolean;
}

export function OptionCard({ isSelected, trailing, ...rowProps }: OptionCardProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={isSelected ? <Icon name="checkmark-circle" size={24} color="primary" /> : trailing}
      {...rowProps}
      style={[
        styles.card,
        isSelected
          ? { backgroundColor: colors.successSurface, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.md, borderWidth: 1, borderRadius: RADIUS.card },
});
