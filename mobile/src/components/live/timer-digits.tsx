import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Caption, Text } from '@/components/ui/text';
import { type ColorName, SPACING } from '@/constants/theme';
import { TEXT_VARIANTS } from '@/constants/typography';

const DIGIT_WIDTH = 56;
const COLON_WIDTH = 26;
const HORIZONTAL_MARGIN = 4 * SPACING.lg;

interface TimerDigitsProps {
  time: string;
  caption: string;
  color?: ColorName;
}

/** Each character has a cell of fixed width, so that the time does not jitter as it counts. */
export function TimerDigits({ time, caption, color = 'onPitch' }: TimerDigitsProps): ReactNode {
  const { width } = useWindowDimensions();
  const scale = Math.min(1, (width - HORIZONTAL_MARGIN) / (time.length * DIGIT_WIDTH));
  return (
    <View accessible role="timer" aria-label={`${time} ${caption}`}>
      <View style={styles.row}>
        {Array.from(time, (character, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              { width: scale * (character === ':' ? COLON_WIDTH : DIGIT_WIDTH) },
            ]}
          >
            <Text
              variant="timer"
              color={color}
              isCentered
              style={[styles.glyph, { fontSize: scale * TEXT_VARIANTS.timer.fontSize }]}
            >
              {character}
            </Text>
          </View>
        ))}
      </View>
      <Caption color="pitchCaption" isCentered>
        {caption}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    marginTop: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  cell: { alignItems: 'center' },
  // Wider than its cell, so that the italic overhang is not clipped.
  glyph: { width: 2 * DIGIT_WIDTH },
});
