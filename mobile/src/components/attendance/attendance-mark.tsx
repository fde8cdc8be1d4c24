import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AttendanceState } from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { RADIUS } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export function AttendanceMark({
  state,
  size,
}: {
  state: AttendanceState;
  size: number;
}): ReactNode {
  const colors = useColors();
  if (state === 'arrived') return <Avatar icon="checkmark" tone="primary" size={size} />;
  if (state === 'absent') return <Avatar icon="close" tone="danger" size={size} />;
  return (
    <View style={[styles.ring, { width: size, height: size, borderColor: colors.controlBorder }]} />
  );
}

const styles = StyleSheet.create({
  ring: { borderWidth: 2, borderRadius: RADIUS.pill },
});
