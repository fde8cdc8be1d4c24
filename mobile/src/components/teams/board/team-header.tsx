import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArrivalTile } from '@/components/teams/arrival-tile';
import { Chip } from '@/components/ui/chip';
import { Column, Fill, Row } from '@/components/ui/layout';
import { Shirt } from '@/components/ui/shirt';
import { Caption, Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BIB_COLORS, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useFormatter } from '@/hooks/use-formatter';
import { useMemberName } from '@/hooks/use-member-name';
import { useOpenPositionsLabel } from '@/hooks/use-open-positions-label';
import { abbreviateName } from '@/lib/names';
import type { BoardTeam } from '@/lib/teams/board';

interface TeamHeaderProps {
  team: BoardTeam;
  width: number;
  isDropTarget: boolean;
  /** Undefined when the member cannot assign coaches. */
  onChooseCoach: ((teamId: string) => void) | undefined;
}

export function TeamHeader({
  team,
  width,
  isDropTarget,
  onChooseCoach,
}: TeamHeaderProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatDecimal } = useFormatter();
  const getName = useMemberName();
  const positionsLabel = useOpenPositionsLabel()(team);
  const noCoach = onChooseCoach ? (
    <Text variant="captionStrong" color="primary">
      {t('teams.addCoach')}
    </Text>
  ) : (
    t('teams.noCoach')
  );
  return (
    <Touchable
      role={onChooseCoach ? 'button' : 'group'}
      accessibilityHint={onChooseCoach && t('teams.board.headerHint')}
      disabled={!onChooseCoach}
      onPress={() => onChooseCoach?.(team.id)}
      style={[
        styles.header,
        { width },
        isDropTarget
          ? { backgroundColor: colors.successSurface, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View style={[styles.stripe, { backgroundColor: BIB_COLORS[team.name] }]} />
      <Column gap="xs" style={styles.content}>
        <Row gap="xs">
          <Shirt color={team.name} size={24} />
          <Fill>
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {t(`teams.bibs.${team.name}`)}
            </Text>
          </Fill>
          <ArrivalTile team={team} />
        </Row>
        <Caption>
          {team.coachId === null ? noCoach : abbreviateName(getName(team.coachId))} ·{' '}
          {t('teams.averageLevel', { level: formatDecimal(team.averageLevel) })}
        </Caption>
        {positionsLabel !== null && (
          <Row>
            <Chip
              label={positionsLabel}
              tone={team.openPositions.length > 0 ? 'warning' : 'success'}
            />
          </Row>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
    overflow: 'hidden',
  },
  stripe: { height: 4 },
  content: { padding: SPACING.sm, paddingBottom: 10 },
});
