import { useRouter } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { SessionAttendanceSummary } from '@/api/schema';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';

/** A bar per session, scrolled to the latest. A full bar is the whole roster. */
export function AttendanceChart({
  sessions,
}: {
  sessions: readonly SessionAttendanceSummary[];
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useColors();
  const { formatDay, formatDayAndMonth } = useFormatter();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd({ animated: false })}
    >
      {sessions.map(({ id, startsAt, arrivedCount, playerCount }) => (
        <Touchable
          key={id}
          aria-label={`${formatDay(startsAt)}: ${t('attendance.arrivedOf', { count: arrivedCount, total: playerCount })}`}
          onPress={() => router.push(`/sessions/${id}/attendance`)}
          style={styles.column}
        >
          <Text variant="number">{arrivedCount}</Text>
          <View style={[styles.track, { backgroundColor: colors.mutedSurface }]}>
            <View
              style={{
                height: `${(100 * arrivedCount) / playerCount}%`,
                backgroundColor: colors.primary,
              }}
            />
          </View>
          <Caption variant="small" isCentered>
            {formatDayAndMonth(startsAt).replace(' ', '\n')}
          </Caption>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { minWidth: CONTROL_HEIGHT.minimum, alignItems: 'center', gap: SPACING.xs },
  track: {
    width: 28,
    height: 128,
    justifyContent: 'flex-end',
    borderRadius: RADIUS.chip,
    overflow: 'hidden',
  },
});
