import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { GroupedList } from '@/components/ui/grouped-list';
import { Icon } from '@/components/ui/icon';
import { Fill, Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Caption, Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useChangeDescription } from '@/hooks/use-change-description';
import { useDiscardEntries } from '@/hooks/use-discard-entries';
import { useErrorCodeMessage } from '@/hooks/use-error-message';
import { useFormatter } from '@/hooks/use-formatter';
import { useSyncState } from '@/hooks/use-member-session';
import { useRelativeDay } from '@/hooks/use-relative-day';
import { listConflictGroups } from '@/sync/conflict-resolution';
import { isPending, type OutboxEntry, type UploadEntry } from '@/sync/state';

import { ConflictCard } from './conflict-card';

function RejectedChanges({
  entries,
}: {
  entries: readonly (OutboxEntry | UploadEntry)[];
}): ReactNode {
  const { t } = useTranslation();
  const describeChange = useChangeDescription();
  const discardEntries = useDiscardEntries();
  const getCodeMessage = useErrorCodeMessage();
  return (
    <>
      <SectionHeader
        title={t('changes.notSaved')}
        accessory={
          entries.length > 1 && (
            <TextButton
              label={t('changes.discardAll')}
              onPress={() => discardEntries(...entries.map(({ id }) => id))}
            />
          )
        }
      />
      {entries.map((entry) => (
        <Card key={entry.id}>
          <Row>
            <Icon name="alert-circle" size={26} color="danger" />
            <Fill>
              <Text variant="bodyMedium">{describeChange(entry)}</Text>
              <Caption>{getCodeMessage(entry.code ?? 'invalid_request')}</Caption>
            </Fill>
          </Row>
          <Button
            label={t('common.discard')}
            tone="secondary"
            onPress={() => discardEntries(entry.id)}
          />
        </Card>
      ))}
    </>
  );
}

function LastUpdate(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const formatRelativeDay = useRelativeDay();
  const cursor = useSyncState((state) => state.snapshot?.cursor);
  if (cursor === undefined) return null;
  const syncedAt = new Date(cursor.syncedAtMs + cursor.serverOffsetMs).toISOString();
  return (
    <Caption isCentered>
      {t('changes.lastUpdated', { day: formatRelativeDay(syncedAt), time: formatTime(syncedAt) })}
    </Caption>
  );
}

export function ChangeList(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const describeChange = useChangeDescription();
  const outbox = useSyncState((state) => state.outbox);
  const uploads = useSyncState((state) => state.uploads);
  const syncFailure = useSyncState((state) => state.syncFailure);
  const entries = [...outbox, ...uploads];
  const conflictGroups = listConflictGroups(outbox);
  const rejectedEntries = entries.filter((entry) => entry.status === 'rejected');
  const pendingEntries = entries.filter(isPending);

  return (
    <GroupedList
      header={
        <>
          {syncFailure !== null && (
            <Notice tone="warning" title={t(`changes.failures.${syncFailure}`)} />
          )}
          {conflictGroups.length > 0 && <SectionHeader title={t('changes.needsDecision')} />}
          {conflictGroups.map((group) => (
            <ConflictCard key={group[0].id} group={group} />
          ))}
          {rejectedEntries.length > 0 && <RejectedChanges entries={rejectedEntries} />}
        </>
      }
      sections={[
        {
          key: 'pending',
          header: <SectionHeader title={t('changes.waiting')} count={pendingEntries.length} />,
          items: pendingEntries,
        },
      ]}
      renderItem={(entry) => (
        <ListRow
          title={describeChange(entry)}
          subtitle={formatTime(entry.createdAt)}
          leading={<Icon name="time-outline" size={22} />}
        />
      )}
      emptyState={
        entries.length === 0 ? (
          <EmptyState
            icon="cloud-done-outline"
            title={t('changes.empty.title')}
            message={t('changes.empty.message')}
          />
        ) : null
      }
      footer={<LastUpdate />}
    />
  );
}
