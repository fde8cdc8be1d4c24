import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { Text } from '@/components/ui/text';
import { CONTROL_HEIGHT, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export const HEADER_ICON_SIZE = 30;

interface HeaderBarProps {
  /** Without a title, the bar shows the wordmark. */
  title?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function HeaderBar({ title, leading, trailing }: HeaderBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap="xs"
      style={[
        styles.bar,
        { paddingTop: insets.top, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={styles.side}>{leading}</View>
      {title === undefined ? (
        <Row gap="xs">
          <Logo size={28} background="primary" foreground="surface" />
          <Text role="heading" variant="heading" color="primary" allowFontScaling={false}>
            {t('common.appName')}
          </Text>
        </Row>
      ) : (
        <Text role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </Text>
      )}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.sm, borderBottomWidth: 1 },
  side: {
    flex: 1,
    minWidth: CONTROL_HEIGHT.minimum,
    minHeight: CONTROL_HEIGHT.button,
    flexDirection: 'row',
    alignItems: 'center',
  },
  title: { paddingVertical: SPACING.xs },
  trailing: { justifyContent: 'flex-end' },
});
