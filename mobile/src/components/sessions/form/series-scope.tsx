import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/ui/layout';
import { OptionCard } from '@/components/ui/option-card';
import { SectionHeader } from '@/components/ui/section-header';

interface SeriesScopeProps {
  followingCount: number;
  includesFollowing: boolean;
  onChange: (includesFollowing: boolean) => void;
}

/** Chooses between one session and it with the rest of its series. */
export function SeriesScope({
  followingCount,
  includesFollowing,
  onChange,
}: SeriesScopeProps): ReactNode {
  const { t } = useTranslation();
  if (followingCount === 0) return null;
  return (
    <>
      <SectionHeader title={t('sessions.scope.title')} />
      <Column gap="sm" role="radiogroup" aria-label={t('sessions.scope.title')}>
        <OptionCard
          title={t('sessions.scope.single')}
          isSelected={!includesFollowing}
          onPress={() => onChange(false)}
        />
        <OptionCard
          title={t('sessions.scope.following', { count: followingCount })}
          isSelected={includesFollowing}
          onPress={() => onChange(true)}
        />
      </Column>
    </>
  );
}
