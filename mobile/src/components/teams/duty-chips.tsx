import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { Chip } from '@/components/ui/chip';
import { ChipButton } from '@/components/ui/chip-button';
import { Row } from '@/components/ui/layout';
import { useRole } from '@/hooks/use-division-data';
import { useMemberName } from '@/hooks/use-member-name';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { abbreviateName } from '@/lib/names';
import { canManageSession } from '@/lib/training-sessions';

import { DUTIES } from './duties';
import { StaffPickerSheet } from './staff-picker-sheet';

export function DutyChips({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const getName = useMemberName();
  const submitMutations = useSubmitMutations();
  const canAssign = canManageSession(session, useRole());
  const [openDuty, setOpenDuty] = useState<(typeof DUTIES)[number] | null>(null);
  const visibleDuties = DUTIES.filter(({ field }) => canAssign || session[field] !== null);
  if (visibleDuties.length === 0) return null;

  return (
    <Row gap="sm" canWrap>
      {visibleDuties.map((entry) => {
        const { duty, field, icon } = entry;
        const memberId = session[field];
        const label =
          memberId === null
            ? t(`teams.assignDuty.${duty}`)
            : `${t(`teams.duties.${duty}`)}: ${abbreviateName(getName(memberId))}`;
        return canAssign ? (
          <ChipButton key={duty} label={label} icon={icon} onPress={() => setOpenDuty(entry)} />
        ) : (
          <Chip key={duty} label={label} icon={icon} />
        );
      })}
      {openDuty && (
        <StaffPickerSheet
          title={t(`teams.duties.${openDuty.duty}`)}
          session={session}
          memberId={session[openDuty.field]}
          onSelect={(memberId) =>
            void submitMutations({
              kind: 'assign_duty',
              sessionId: session.id,
              duty: openDuty.duty,
              memberId,
            })
          }
          onClose={() => setOpenDuty(null)}
        />
      )}
    </Row>
  );
}
