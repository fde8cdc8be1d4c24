import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TONES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

const ICON_BY_TONE = {
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
} as const;

interface NoticeProps {
  tone: keyof typeof ICON_BY_TONE;
  title: string;
  message?: string | null;
  icon?: IconName;
  /** An icon button beside the title. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Notice({
  tone,
  title,
  message,
  icon,
  accessory,
  children,
}: NoticeProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? title : undefined);
  return (
    <Column
      role={isAlert ? 'alert' : undefined}
      gap="sm"
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Row gap="sm">
        <Icon name={icon ?? ICON_BY_TONE[tone]} color={foreground} />
        <Text variant="denseStrong" color={foreground}>
          {title}
        </Text>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </Row>
      {message ? <Text variant="dense">{message}</Text> : null}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACING.md, borderRadius: RADIUS.card },
  accessory: { margin: -SPACING.md, marginLeft: 'auto' },
});
