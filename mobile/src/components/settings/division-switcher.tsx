import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountQuery } from '@/api/account';
import { useApi } from '@/api/api-context';
import { switchDivision } from '@/api/auth';
import { OfflineHint } from '@/components/forms/submit-button';
import { Avatar } from '@/components/ui/avatar';
import { ErrorNotice } from '@/components/ui/error-notice';
import { OptionCard } from '@/components/ui/option-card';
import { QueryContent } from '@/components/ui/query-content';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { Caption } from '@/components/ui/text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useMemberId } from '@/hooks/use-division-data';
import { useIsOffline } from '@/hooks/use-member-session';
import { useCompleteSignIn } from '@/hooks/use-sign-in';

export function DivisionSwitcher({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const currentMemberId = useMemberId();
  const isOffline = useIsOffline();
  const completeSignIn = useCompleteSignIn();
  const {
    runAction: selectMembership,
    isRunning,
    error,
  } = useAsyncAction(async (memberId: string) => {
    if (memberId !== currentMemberId) await completeSignIn(await switchDivision(api, memberId));
    onClose();
  });

  return (
    <Sheet title={t('settings.switcher.title')} onClose={onClose}>
      <QueryContent query={useAccountQuery()} skeleton={<Skeleton rowCount={2} />}>
        {({ memberships }) => (
          <>
            {memberships.map(({ memberId, divisionName, role }) => (
              <OptionCard
                key={memberId}
                title={divisionName}
                subtitle={t(`common.roles.${role}`)}
                leading={<Avatar icon="shield-outline" />}
                isSelected={memberId === currentMemberId}
                disabled={isOffline || isRunning}
                onPress={() => selectMembership(memberId)}
              />
            ))}
            {memberships.length === 1 ? (
              <Caption isCentered>{t('settings.switcher.onlyOne')}</Caption>
            ) : (
              <OfflineHint />
            )}
          </>
        )}
      </QueryContent>
      <ErrorNotice error={error} />
    </Sheet>
  );
}
