import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { getInitials } from '@/lib/names';

import { Icon, type IconName } from './icon';
import { Text } from './text';

const DEFAULT_SIZE = 38;

type AvatarProps = { tone?: Tone; size?: number } & ({ name: string } | { icon: IconName });

/** A circle with a name's initials or an icon. */
export function Avatar({
  tone = 'neutral',
  size = DEFAULT_SIZE,
  ...content
}: AvatarProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      {'icon' in content ? (
        <Icon name={content.icon} size={Math.round(size * 0.56)} color={foreground} />
      ) : (
        <Text
          variant={size > DEFAULT_SIZE ? 'heading' : 'number'}
          color={foreground}
          allowFontScaling={false}
        >
          {getInitials(content.name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
