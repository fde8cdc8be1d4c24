import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnswerButtons } from '@/components/responses/answer-buttons';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { TitleBlock } from '@/components/ui/title-block';
import { useMemberSession, useSyncState } from '@/hooks/use-member-session';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { findByPlayerId } from '@/lib/collections';
import { buildSetTourResponse } from '@/sync/mutation-builders';

import { TravelerDocuments } from './documents/traveler-documents';
import { TravelerPayments } from './receipts/traveler-payments';
import type { TravelerProps } from './traveler-props';

/** One player's answer, payments and documents, for their family and for staff. */
export function TravelerCard({ tour, player }: TravelerProps): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const submitMutations = useSubmitMutations();
  const uploads = useSyncState((state) => state.uploads).filter(
    ({ payload }) => payload.tourId === tour.id && payload.playerId === player.id,
  );
  const answer = findByPlayerId(tour.responses, player.id)?.answer;
  const hasFiles =
    uploads.length > 0 ||
    findByPlayerId([...tour.receipts, ...tour.documents], player.id) !== undefined;
  return (
    <Card>
      <TitleBlock
        title={player.name}
        subtitle={answer ? undefined : t('responses.notAnswered')}
        leading={<Avatar name={player.name} />}
      />
      <AnswerButtons
        subject="tour"
        playerName={player.name}
        answer={answer}
        onAnswer={(nextAnswer) =>
          void submitMutations(buildSetTourResponse(memberSession, tour, player.id, nextAnswer))
        }
      />
      {(answer !== 'no' || hasFiles) && (
        <>
          <Divider />
          <TravelerPayments tour={tour} player={player} uploads={uploads} />
          {tour.documentKinds.length > 0 && (
            <>
              <Divider />
              <TravelerDocuments tour={tour} player={player} uploads={uploads} />
            </>
          )}
        </>
      )}
    </Card>
  );
}
