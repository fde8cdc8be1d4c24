import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { PitchPanel } from '@/components/ui/pitch-panel';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { useRoster, useTrainingSessions } from '@/hooks/use-division-data';
import { countWhere } from '@/lib/collections';

/** Leads a new division's admin through its first steps, and disappears once they are complete. */
export function SetupGuide(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { division, players, members, familyLinks } = useRoster();
  const hasSession = useTrainingSessions().length > 0;
  const hasFamily = familyLinks.length > 0 || members.some((member) => member.role === 'family');
  const steps = [
    { name: 'player', icon: 'shirt-outline', href: '/players', isComplete: players.length > 0 },
    { name: 'families', icon: 'mail-outline', href: '/members/invite', isComplete: hasFamily },
    { name: 'session', icon: 'calendar-outline', href: '/sessions/new', isComplete: hasSession },
  ] as const;
  const completeCount = countWhere(steps, (step) => step.isComplete);
  if (completeCount === steps.length) return null;

  const progressTitle = t('home.setup.progress', { count: completeCount, total: steps.length });
  return (
    <>
      {hasSession ? (
        <SectionHeader title={progressTitle} />
      ) : (
        <PitchPanel>
          <Text variant="section" color="pitchCaption">
            {progressTitle}
          </Text>
          <Text role="heading" variant="hero" color="onPitch">
            {t('home.setup.title', { division: division.name })}
          </Text>
          <ProgressBar
            trackColor="pitchOverlay"
            segments={[{ fraction: completeCount / steps.length, color: 'onPitch' }]}
          />
        </PitchPanel>
      )}
      <ListCard>
        {steps.map(({ name, icon, href, isComplete }) => (
          <ListRow
            key={name}
            title={t(`home.setup.${name}.title`)}
            subtitle={isComplete ? t('common.done') : t(`home.setup.${name}.subtitle`)}
            leading={
              <Avatar
                icon={isComplete ? 'checkmark' : icon}
                tone={isComplete ? 'primary' : 'success'}
              />
            }
            onPress={() => router.navigate(href)}
          />
        ))}
      </ListCard>
    </>
  );
}
