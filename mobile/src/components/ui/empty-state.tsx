import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { RADIUS, SPACING, TILE_SKEW_DEGREES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Text } from './text';

const ILLUSTRATION_SIZE = { width: 224, height: 124 };

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The next actions. */
  children?: ReactNode;
}

function PitchIllustration({ icon }: { icon: IconName }): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg {...ILLUSTRATION_SIZE} style={StyleSheet.absoluteFill}>
        <G transform={`skewX(-${TILE_SKEW_DEGREES})`} stroke={colors.surface} strokeWidth={3}>
          <Rect
            transform="translate(18)"
            width={206}
            height={124}
            rx={RADIUS.card}
            fill={colors.successSurface}
            stroke="none"
          />
          <Path d="M50 0v124M121 0v124M192 0v124" />
          <Path d="M85 0v124M157 0v124" strokeDasharray="7 7" />
        </G>
        <Circle cx={112} cy={62} r={40} fill={colors.surface} />
      </Svg>
      <Icon name={icon} size={44} color="primary" />
    </View>
  );
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <PitchIllustration icon={icon} />
      <Column gap="sm">
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        <Text color="secondaryText" isCentered>
          {message}
        </Text>
      </Column>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  illustration: {
    ...ILLUSTRATION_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
