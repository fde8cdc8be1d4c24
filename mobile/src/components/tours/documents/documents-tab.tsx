import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Player, Tour } from '@/api/schema';
import type { TravelerProps } from '@/components/tours/traveler-props';
import { Chip } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useRoster } from '@/hooks/use-division-data';
import { sortByName } from '@/lib/names';
import { joinDetails } from '@/lib/text';
import { listMissingDocumentKinds, listTravelers } from '@/lib/tours';

function ChecklistRow({ tour, player }: TravelerProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const missingKinds = listMissingDocumentKinds(tour, player.id);
  return (
    <Touchable
      aria-label={joinDetails(
        player.name,
        ...missingKinds.map((document) => t('tours.card.documentNeeded', { document })),
      )}
      onPress={() => router.push(`/tours/${tour.id}/travelers/${player.id}`)}
      style={styles.row}
    >
      <Row isSpread>
        <Text variant="bodyMedium">{player.name}</Text>
        <Icon name="chevron-forward" size={16} />
      </Row>
      <Row gap="xs" canWrap>
        {tour.documentKinds.map((kind) =>
          missingKinds.includes(kind) ? (
            <Chip key={kind} label={kind} icon="close" tone="warning" />
          ) : (
            <Chip key={kind} label={kind} icon="checkmark" tone="success" />
          ),
        )}
      </Row>
    </Touchable>
  );
}

export function DocumentsTab({ tour }: { tour: Tour }): ReactNode {
  const { t } = useTranslation();
  const { players } = useRoster();
  const requiresDocuments = tour.documentKinds.length > 0;
  const travelers = requiresDocuments ? sortByName(listTravelers(tour, players)) : [];
  const getGroup = (player: Player): string =>
    listMissingDocumentKinds(tour, player.id).length > 0 ? 'incomplete' : 'complete';
  const emptyReason = requiresDocuments ? 'noTravelers' : 'noDocuments';
  return (
    <GroupedList
      sections={(['incomplete', 'complete'] as const).map((group) => {
        const items = travelers.filter((player) => getGroup(player) === group);
        return {
          key: group,
          header: <SectionHeader title={t(`tours.documents.${group}`)} count={items.length} />,
          items,
        };
      })}
      renderItem={(player) => <ChecklistRow tour={tour} player={player} />}
      emptyState={
        <EmptyState
          icon="documents-outline"
          title={t(`tours.${emptyReason}.title`)}
          message={t(`tours.${emptyReason}.message`)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingVertical: SPACING.md },
});
