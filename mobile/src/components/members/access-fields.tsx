import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Role } from '@/api/schema';
import { Card } from '@/components/ui/card';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { SelectField } from '@/components/ui/select-field';
import { Caption } from '@/components/ui/text';
import { MAX_COUNT } from '@/constants/limits';
import { useRoster } from '@/hooks/use-division-data';
import { toggleItem } from '@/lib/collections';
import { sortByName } from '@/lib/names';
import { ROLES } from '@/lib/roles';
import { matchesQuery } from '@/lib/search';

const MAX_RESULT_COUNT = 6;

interface ControlProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function RoleField({ value, onChange }: ControlProps<Role>): ReactNode {
  const { t } = useTranslation();
  const options = ROLES.map((role) => ({ value: role, label: t(`common.roles.${role}`) }));
  return (
    <SelectField
      label={t('members.role')}
      hint={t(`members.roleHints.${value}`)}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}

export function LinkedPlayersField({
  value: playerIds,
  onChange,
}: ControlProps<string[]>): ReactNode {
  const { t } = useTranslation();
  const players = sortByName(useRoster().players);
  const [query, setQuery] = useState('');
  if (players.length === 0) return null;

  const needsSearch = players.length > MAX_RESULT_COUNT;
  const matches =
    needsSearch && query.trim() === ''
      ? []
      : players.filter((player) => matchesQuery(player.name, query)).slice(0, MAX_RESULT_COUNT);
  const otherLinkedPlayers = players.filter(
    (player) => playerIds.includes(player.id) && !matches.includes(player),
  );
  return (
    <Card>
      <SectionHeader title={t('members.linkedPlayers')} />
      <Caption>{t('members.linkedPlayersHint')}</Caption>
      {needsSearch && <SearchField label={t('players.search')} value={query} onChange={setQuery} />}
      <View>
        {[...matches, ...otherLinkedPlayers].map(({ id, name }) => (
          <CheckboxRow
            key={id}
            title={name}
            isChecked={playerIds.includes(id)}
            disabled={!playerIds.includes(id) && playerIds.length >= MAX_COUNT.linkedPlayers}
            onPress={() => onChange(toggleItem(playerIds, id))}
          />
        ))}
        {query.trim() !== '' && matches.length === 0 && (
          <Caption>{t('common.noMatches.message', { query })}</Caption>
        )}
      </View>
    </Card>
  );
}
