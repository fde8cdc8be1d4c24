import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { Caption } from '@/components/ui/text';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useRoster, useTrainingSession } from '@/hooks/use-division-data';
import { useIsCompact } from '@/hooks/use-is-compact';
import { useMarkAttendance } from '@/hooks/use-mark-attendance';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { listExpectedPlayers } from '@/lib/attendance';
import { findByPlayerId } from '@/lib/collections';
import { listActivePlayers } from '@/lib/roster';
import { matchesQuery } from '@/lib/search';

const MAX_RESULT_COUNT = 20;

interface WalkUpSheetProps {
  sessionId: string;
  initialQuery: string;
  onClose: () => void;
}

/** Marks an unexpected player arrived, or adds a child who is not on the roster by name alone. */
export function WalkUpSheet({ sessionId, initialQuery, onClose }: WalkUpSheetProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { generateUuid } = useDeviceServices();
  const session = useTrainingSession(sessionId);
  const players = listActivePlayers(useRoster().players);
  const markAttendance = useMarkAttendance(sessionId);
  const submitMutations = useSubmitMutations();
  const [query, setQuery] = useState(initialQuery);
  const name = query.replace(/\s+/g, ' ').trim();
  const expectedPlayers = new Set(listExpectedPlayers(players, session, ['yes']));
  const matches = players.filter((player) =>
    name === '' ? !expectedPlayers.has(player) : matchesQuery(player.name, name),
  );

  function markArrived(playerId: string): void {
    markAttendance(playerId, 'arrived');
    onClose();
  }

  async function addTrialPlayer(): Promise<void> {
    const id = generateUuid();
    onClose();
    if (await submitMutations({ kind: 'create_trial_player', id, name }))
      markAttendance(id, 'arrived');
  }

  return (
    <Sheet
      title={t('attendance.walkUp.title')}
      onClose={onClose}
      footer={
        name === '' ? (
          <Caption isCentered>{t('attendance.walkUp.hint')}</Caption>
        ) : (
          <Button
            label={t('attendance.walkUp.addTrial', { name })}
            tone={matches.length > 0 ? 'secondary' : 'primary'}
            onPress={() => void addTrialPlayer()}
          />
        )
      }
    >
      <SearchField label={t('attendance.walkUp.name')} value={query} onChange={setQuery} />
      {matches.length > 0 && (
        <ListCard>
          {matches.slice(0, MAX_RESULT_COUNT).map((player) => (
            <ListRow
              key={player.id}
              title={player.name}
              subtitle={t(
                `responses.answers.session.${findByPlayerId(session.responses, player.id)?.answer ?? 'pending'}`,
              )}
              leading={!isCompact && <Avatar name={player.name} />}
              trailing={<Icon name="add-circle" size={28} color="primary" />}
              hasChevron={false}
              onPress={() => markArrived(player.id)}
            />
          ))}
        </ListCard>
      )}
    </Sheet>
  );
}
