import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, SPACING } from '@/constants/theme';

import { Icon } from './icon';
import { Fill } from './layout';
import { Caption, Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends TouchableProps {
  title: string;
  subtitle?: string | null;
  subtitleLineCount?: number;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  titleColor,
  leading,
  trailing,
  hasChevron = true,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <Fill>
        <Text variant="bodyMedium" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Caption numberOfLines={subtitleLineCount}>{subtitle}</Caption> : null}
      </Fill>
      {trailing}
    </>
  );
  if (!touchableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={[styles.row, style]}>
      {content}
      {hasChevron && <Icon name="chevron-forward" size={16} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 7,
  },
});
