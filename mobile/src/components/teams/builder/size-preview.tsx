import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/layout';
import { Shirt } from '@/components/ui/shirt';
import { Caption } from '@/components/ui/text';
import { useRoster } from '@/hooks/use-division-data';
import { listTeamNames, previewTeamSizes, type TeamSettings } from '@/lib/teams/plan-teams';
import type { RatedPlayer } from '@/lib/teams/rated-player';

export function SizePreview({
  pool,
  settings,
}: {
  pool: readonly RatedPlayer[];
  settings: TeamSettings;
}): ReactNode {
  const { t } = useTranslation();
  const minimum = useRoster().division.minPlayersPerTeam;
  const sizes = previewTeamSizes(pool, settings);
  const smallest = Math.min(...sizes);
  const largest = Math.max(...sizes);
  return (
    <Row gap="sm" canWrap>
      <Row gap="xs">
        {listTeamNames(settings).map((name) => (
          <Shirt key={name} color={name} size={20} />
        ))}
      </Row>
      <Caption>
        {t('teams.builder.sizes', {
          count: sizes.length,
          size: smallest === largest ? smallest : `${smallest}–${largest}`,
        })}
      </Caption>
      {smallest < minimum && (
        <Chip
          label={t('teams.builder.underMinimum', { minimum })}
          tone="warning"
          icon="alert-circle"
        />
      )}
    </Row>
  );
}
