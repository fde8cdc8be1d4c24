import type { ComponentPropsWithRef, ReactNode } from 'react';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

type ScrollContentProps = ComponentPropsWithRef<typeof ScrollView>;

export function ScrollContent(props: ScrollContentProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

export function RefreshableContent(props: ScrollContentProps): ReactNode {
  const colors = useColors();
  const pullToRefresh = usePullToRefresh();
  return (
    <ScrollContent
      refreshControl={<RefreshControl {...pullToRefresh} tintColor={colors.secondaryText} />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingBottom: SPACING.xl },
});
