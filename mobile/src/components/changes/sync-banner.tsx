import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, type Tone, TONES } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsKeyStable } from '@/hooks/use-is-key-stable';
import { useSyncState } from '@/hooks/use-member-session';
import { isPending } from '@/sync/state';

// A change that is sent sooner never shows the banner, which would move the rows under a finger.
const SLOW_SEND_DELAY_MS = 4000;

function Banner({
  message,
  icon,
  tone,
}: {
  message: string;
  icon: IconName;
  tone: Tone;
}): ReactNode {
  const router = useRouter();
  const colors = useColors();
  const { background, foreground } = TONES[tone];
  return (
    <Touchable
      aria-live="polite"
      hitSlop={4}
      onPress={() => router.push('/changes')}
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} color={foreground} />
      <Text variant="captionStrong" color={foreground} style={styles.message}>
        {message}
      </Text>
      <Icon name="chevron-forward" size={16} color={foreground} />
    </Touchable>
  );
}

export function SyncBanner(): ReactNode {
  const { t } = useTranslation();
  const syncFailure = useSyncState((state) => state.syncFailure);
  const outbox = useSyncState((state) => state.outbox);
  const uploads = useSyncState((state) => state.uploads);
  const pendingEntries = [...outbox, ...uploads].filter(isPending);
  const count = pendingEntries.length;
  const failedCount = outbox.length + uploads.length - count;
  const isSendSlow = useIsKeyStable(pendingEntries[0]?.id, SLOW_SEND_DELAY_MS);

  if (syncFailure === 'storage')
    return <Banner tone="danger" icon="warning-outline" message={t('changes.banner.storage')} />;
  if (syncFailure !== null)
    return (
      <Banner
        tone="warning"
        icon="cloud-offline-outline"
        message={t(`changes.banner.${syncFailure}`, { count })}
      />
    );
  if (failedCount > 0)
    return (
      <Banner
        tone="danger"
        icon="alert-circle-outline"
        message={t('changes.banner.failed', { count: failedCount })}
      />
    );
  if (isSendSlow)
    return (
      <Banner
        tone="neutral"
        icon="cloud-upload-outline"
        message={t('changes.banner.sending', { count })}
      />
    );
  return null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  message: { flex: 1 },
});
