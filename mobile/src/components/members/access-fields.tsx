import { type ReactNode, useState } from 'react';
import {
  type FieldPathByValue,
  type FieldValues,
  useController,
  type UseFormReturn,
} from 'react-hook-form';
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

interface AccessFieldProps<Values extends FieldValues, Value> {
  form: UseFormReturn<Values>;
  name: FieldPathByValue<Values, Value>;
}

export function RoleField<Values extends FieldValues>({
  form,
  name,
}: AccessFieldProps<Values, Role>): ReactNode {
  const { field } = useController({ control: form.control, name });
  const value: Role = field.value;
  const { t } = useTranslation();
  const options = ROLES.map((role) => ({ value: role, label: t(`common.roles.${role}`) }));
  return (
    <SelectField
      label={t('members.role')}
      hint={t(`members.roleHints.${value}`)}
      options={options}
      value={value}
      onChange={field.onChange}
    />
  );
}

export function LinkedPlayersField<Values extends FieldValues>({
  form,
  name: fieldName,
}: AccessFieldProps<Values, string[]>): ReactNode {
  const { field } = useController({ control: form.control, name: fieldName });
  const playerIds: string[] = field.value;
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
  const listedPlayers = [...matches, ...otherLinkedPlayers];
  return (
    <Card>
      <SectionHeader title={t('members.linkedPlayers')} />
      <Caption>{t('members.linkedPlayersHint')}</Caption>
      {needsSearch && <SearchField label={t('players.search')} value={query} onChange={setQuery} />}
      {listedPlayers.length > 0 && (
        <View>
          {listedPlayers.map(({ id, name }) => (
            <CheckboxRow
              key={id}
              title={name}
              isChecked={playerIds.includes(id)}
              disabled={!playerIds.includes(id) && playerIds.length >= MAX_COUNT.linkedPlayers}
              onPress={() => field.onChange(toggleItem(playerIds, id))}
            />
          ))}
        </View>
      )}
      {query.trim() !== '' && matches.length === 0 && (
        <Caption>{t('common.noMatches.message', { query })}</Caption>
      )}
    </Card>
  );
}
