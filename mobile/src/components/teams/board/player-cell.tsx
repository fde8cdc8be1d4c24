import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { Caption, Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { BoardPlayer } from '@/lib/teams/board';

const ICON_BY_STATE = {
  arrived: { name: 'checkmark-circle', color: 'primary' },
  absent: { name: 'close-circle', color: 'danger' },
  unmarked: { name: 'ellipse-outline', color: 'controlBorder' },
} as const;

export function PlayerCell({ player }: { player: BoardPlayer }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="xs" style={styles.cell}>
      <Icon {...ICON_BY_STATE[player.state]} size={19} />
      <Fill>
        <Text variant="denseMedium" numberOfLines={1}>
          {player.name}
        </Text>
        {player.hasDeclined && (
          <Text variant="chip" color="danger" numberOfLines={1}>
            {t('responses.answers.session.no')}
          </Text>
        )}
        {!player.hasDeclined && player.position !== null && (
          <Caption variant="small" numberOfLines={1}>
            {player.position}
          </Caption>
        )}
      </Fill>
      <Text variant="number" color="secondaryText">
        {player.level}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, paddingHorizontal: SPACING.sm },
});
