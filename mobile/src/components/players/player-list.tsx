import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Player } from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { GroupedList } from '@/components/ui/grouped-list';
import { HeroBand } from '@/components/ui/hero-band';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Fill, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { RefreshableContent } from '@/components/ui/scroll-content';
import { NoMatches, SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { SkewedTile } from '@/components/ui/skewed-tile';
import { TextButton } from '@/components/ui/text-button';
import { useRole, useRoster } from '@/hooks/use-division-data';
import { useIsCompact } from '@/hooks/use-is-compact';
import { findByPlayerId } from '@/lib/collections';
import { sortByName } from '@/lib/names';
import { isAdmin } from '@/lib/roles';
import { DEFAULT_LEVEL, hasHealthNotes, isTrialPlayer } from '@/lib/roster';
import { matchesQuery } from '@/lib/search';
import { joinDetails } from '@/lib/text';

import { NoPlayers } from './no-players';

const GROUP_ORDER = ['trial', 'active', 'inactive'] as const;

function getPlayerGroup(player: Player): (typeof GROUP_ORDER)[number] {
  if (!player.active) return 'inactive';
  return isTrialPlayer(player) ? 'trial' : 'active';
}

function PlayerRow({ player }: { player: Player }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const hasNotes = hasHealthNotes(findByPlayerId(useRoster().healthRecords, player.id));
  const isCompact = useIsCompact();
  const level = player.level ?? DEFAULT_LEVEL;
  return (
    <ListRow
      aria-label={joinDetails(
        player.name,
        player.position,
        t('players.levelNumber', { level }),
        hasNotes && t('players.health.hasNotes'),
      )}
      title={player.name}
      subtitle={joinDetails(player.position, player.birthYear?.toString())}
      leading={!isCompact && <Avatar name={player.name} />}
      trailing={
        <>
          {hasNotes && <Icon name="medkit" color="danger" />}
          <SkewedTile value={level} tone="neutral" />
        </>
      }
      onPress={() => router.push(`/players/${player.id}`)}
    />
  );
}

export function PlayerList(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const canEdit = isAdmin(useRole());
  const players = sortByName(useRoster().players);
  const [query, setQuery] = useState('');
  if (players.length === 0) {
    return (
      <RefreshableContent>
        <NoPlayers />
      </RefreshableContent>
    );
  }

  const matches = players.filter((player) =>
    matchesQuery(joinDetails(player.name, player.position), query),
  );
  const groups = GROUP_ORDER.map((key) => ({
    key,
    items: matches.filter((player) => getPlayerGroup(player) === key),
  })).filter(({ items }) => items.length > 0);
  const historyButton = (
    <TextButton
      label={t('history.open')}
      icon="stats-chart"
      onPress={() => router.push('/history')}
    />
  );
  return (
    <>
      <HeroBand>
        <Row gap="sm">
          <Fill>
            <SearchField label={t('players.search')} value={query} onChange={setQuery} />
          </Fill>
          {canEdit && (
            <IconButton
              label={t('players.importSpreadsheet')}
              icon="document-text-outline"
              tone="secondary"
              onPress={() => router.push('/players/import')}
            />
          )}
          {canEdit && (
            <IconButton
              label={t('players.addPlayer')}
              icon="add"
              tone="primary"
              onPress={() => router.push('/players/new')}
            />
          )}
        </Row>
      </HeroBand>
      <GroupedList
        sections={groups.map(({ key, items }, index) => ({
          key,
          items,
          header: (
            <SectionHeader
              title={t(`players.groups.${key}`)}
              count={items.length}
              accessory={index === 0 && historyButton}
            />
          ),
        }))}
        renderItem={(player) => <PlayerRow player={player} />}
        emptyState={<NoMatches query={query} />}
      />
    </>
  );
}
