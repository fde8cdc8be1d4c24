import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Shirt } from '@/components/ui/shirt';
import { Caption, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCompact } from '@/hooks/use-is-compact';
import type { ConflictVersion } from '@/lib/teams/conflict-versions';

export function ConflictVersionCard({
  author,
  version,
}: {
  author: string;
  version: ConflictVersion;
}): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const isCompact = useIsCompact();
  return (
    <Card gap="xs" style={styles.card}>
      <Caption>{version.at === null ? author : `${author}, ${formatTime(version.at)}`}</Caption>
      {version.teams.map(({ name, playerCount }) => (
        <Row key={name} gap="xs" canWrap>
          <Shirt color={name} size={24} />
          <Text
            variant={playerCount === undefined && !isCompact ? 'title' : 'number'}
            style={styles.name}
          >
            {t(`teams.bibs.${name}`)}
          </Text>
          {playerCount !== undefined && <Caption>{playerCount}</Caption>}
        </Row>
      ))}
      {version.teams.length === 0 && <Text variant="title">{t('teams.unassigned')}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch', padding: SPACING.md },
  name: { flexGrow: 1 },
});
