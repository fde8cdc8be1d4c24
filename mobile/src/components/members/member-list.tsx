import { useRouter } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useMembersQuery } from '@/api/members';
import type { MemberDetail, MemberState } from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { GroupedList } from '@/components/ui/grouped-list';
import { HeroBand } from '@/components/ui/hero-band';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { QueryContent } from '@/components/ui/query-content';
import { NoMatches, SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { useRoster } from '@/hooks/use-division-data';
import { useIsCompact } from '@/hooks/use-is-compact';
import { indexById, sortBy } from '@/lib/collections';
import { sortByText } from '@/lib/names';
import { ROLES } from '@/lib/roles';
import { getMemberName } from '@/lib/roster';
import { matchesQuery } from '@/lib/search';
import { joinDetails } from '@/lib/text';

import { MemberStateChip } from './member-state-chip';
import { SendInvitationsButton } from './send-invitations-button';

// The states that need the admin's attention come first.
const STATE_ORDER: readonly MemberState[] = [
  'undelivered',
  'expired',
  'unsent',
  'invited',
  'active',
  'deactivated',
];

function MemberGroups({
  members,
  query,
}: {
  members: readonly MemberDetail[];
  query: string;
}): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const isCompact = useIsCompact();
  const playerById = indexById(useRoster().players);
  const listChildNames = (member: MemberDetail): string =>
    member.playerIds.flatMap((id) => playerById.get(id)?.name ?? []).join(', ');
  const orderedMembers = sortBy(sortByText(members, getMemberName), (member) =>
    STATE_ORDER.indexOf(member.state),
  );
  const matches = orderedMembers.filter((member) =>
    matchesQuery(joinDetails(member.displayName, member.email, listChildNames(member)), query),
  );
  const unsentIds = members
    .filter((member) => member.state === 'unsent')
    .map((member) => member.id);

  return (
    <GroupedList
      header={
        unsentIds.length > 0 && (
          <Notice tone="warning" title={t('members.unsentNotice', { count: unsentIds.length })}>
            <SendInvitationsButton memberIds={unsentIds} tone="surface" />
          </Notice>
        )
      }
      sections={ROLES.map((role) => {
        const items = matches.filter((member) => member.role === role);
        return {
          key: role,
          header: <SectionHeader title={t(`members.groups.${role}`)} count={items.length} />,
          items,
        };
      })}
      renderItem={(member) => (
        <ListRow
          title={getMemberName(member) || t('members.erased')}
          subtitle={listChildNames(member) || (member.displayName && member.email)}
          leading={
            !isCompact &&
            (member.displayName ? (
              <Avatar name={member.displayName} />
            ) : (
              <Avatar icon="mail-outline" />
            ))
          }
          trailing={<MemberStateChip state={member.state} />}
          subtitleLineCount={1}
          hasChevron={false}
          onPress={() => router.push(`/members/${member.id}`)}
        />
      )}
      emptyState={<NoMatches query={query} />}
    />
  );
}

export function MemberList(): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <>
      <HeroBand>
        <SearchField label={t('members.search')} value={query} onChange={setQuery} />
      </HeroBand>
      <QueryContent query={useMembersQuery()}>
        {(members) => <MemberGroups members={members} query={query} />}
      </QueryContent>
    </>
  );
}
