import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tour } from '@/api/schema';
import { AnswerList } from '@/components/responses/answer-list';
import { NoLinkedPlayers } from '@/components/responses/no-linked-players';
import { DetailScreen, MenuButton } from '@/components/shell/screens';
import { HeroBand } from '@/components/ui/hero-band';
import { PillTabs } from '@/components/ui/pill-tabs';
import { RefreshableContent } from '@/components/ui/scroll-content';
import { TitleBlock } from '@/components/ui/title-block';
import { useMemberId, useRole, useRoster } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { useMemberSession } from '@/hooks/use-member-session';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { isAdmin, isManager, isStaff } from '@/lib/roles';
import { listLinkedPlayers } from '@/lib/roster';
import { joinDetails } from '@/lib/text';
import { filterReceipts, getDepartureDate } from '@/lib/tours';
import { buildSetTourResponse } from '@/sync/mutation-builders';

import { DocumentsTab } from './documents/documents-tab';
import { MoneyTab } from './receipts/money-tab';
import { RaisedCard } from './receipts/raised-card';
import { TourMenu } from './tour-menu';
import { TravelerCard } from './traveler-card';

const TABS = ['travelers', 'money', 'documents', 'family'] as const;

export function TourDetail({ tour }: { tour: Tour }): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  const { formatDay } = useFormatter();
  const memberSession = useMemberSession();
  const submitMutations = useSubmitMutations();
  const ownChildren = listLinkedPlayers(useRoster(), useMemberId());
  const hasReceiptsToReview =
    isManager(role) && filterReceipts(tour.receipts, 'pending').length > 0;
  const [staffTab, setStaffTab] = useState<(typeof TABS)[number]>(
    hasReceiptsToReview ? 'money' : 'travelers',
  );
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const tab = isStaff(role) ? staffTab : 'family';
  const tabOptions = TABS.filter((value) => value !== 'family' || ownChildren.length > 0).map(
    (value) => ({ value, label: t(`tours.tabs.${value}`) }),
  );

  return (
    <DetailScreen
      title={t('tours.title')}
      isAboveTabBar
      action={isAdmin(role) && <MenuButton onPress={() => setIsMenuOpen(true)} />}
    >
      <HeroBand>
        <TitleBlock
          title={tour.name}
          subtitle={joinDetails(
            t('tours.leaves', { day: formatDay(getDepartureDate(tour)) }),
            t('tours.travelerCount', { count: tour.travelerCount }),
          )}
        />
        {isStaff(role) && <PillTabs options={tabOptions} value={tab} onChange={setStaffTab} />}
      </HeroBand>
      {tab === 'travelers' && (
        <AnswerList
          subject="tour"
          responses={tour.responses}
          onAnswer={(playerId, answer) =>
            void submitMutations(buildSetTourResponse(memberSession, tour, playerId, answer))
          }
        />
      )}
      {tab === 'money' && <MoneyTab tour={tour} />}
      {tab === 'documents' && <DocumentsTab tour={tour} />}
      {tab === 'family' && (
        <RefreshableContent>
          {ownChildren.length === 0 && <NoLinkedPlayers />}
          {ownChildren.map((player) => (
            <TravelerCard key={player.id} tour={tour} player={player} />
          ))}
          {!isStaff(role) && <RaisedCard tour={tour} />}
        </RefreshableContent>
      )}
      {isMenuOpen && <TourMenu tour={tour} onClose={() => setIsMenuOpen(false)} />}
    </DetailScreen>
  );
}
