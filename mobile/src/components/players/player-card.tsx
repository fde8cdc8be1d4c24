import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { useRoster } from '@/hooks/use-division-data';
import { usePhoneCall } from '@/hooks/use-phone-call';
import { getMemberName, listFamilyMembers } from '@/lib/roster';

import { HealthCard } from './health-card';

/** A player's health record and family phones. */
export function PlayerCard({
  playerId,
  familyAccessory,
}: {
  playerId: string;
  familyAccessory?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const callPhoneNumber = usePhoneCall();
  const relatives = listFamilyMembers(useRoster(), playerId);
  return (
    <>
      <HealthCard playerId={playerId} />
      <SectionHeader title={t('players.family.title')} accessory={familyAccessory} />
      <ListCard>
        {relatives.map((member) => {
          const name = getMemberName(member);
          const phone = member.phone ?? '';
          return (
            <ListRow
              key={member.id}
              title={name}
              subtitle={phone || t('players.family.noPhone')}
              trailing={
                phone !== '' && (
                  <IconButton
                    label={t('common.callName', { name })}
                    icon="call"
                    tone="success"
                    onPress={() => callPhoneNumber(phone)}
                  />
                )
              }
            />
          );
        })}
        {relatives.length === 0 && (
          <ListRow title={t('players.family.none')} titleColor="secondaryText" />
        )}
      </ListCard>
    </>
  );
}
