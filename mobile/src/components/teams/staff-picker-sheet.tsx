import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { Column } from '@/components/ui/layout';
import { OptionCard } from '@/components/ui/option-card';
import { Sheet, type SheetProps } from '@/components/ui/sheet';
import { useRoster } from '@/hooks/use-division-data';
import { getMemberName, listStaffMembers } from '@/lib/roster';
import { joinDetails } from '@/lib/text';

import { DUTIES } from './duties';

interface StaffPickerSheetProps extends Omit<SheetProps, 'children'> {
  session: TrainingSession;
  memberId: string | null;
  onSelect: (memberId: string | null) => void;
}

/** Chooses a coach, referee or timekeeper. Each option shows that member's other assignments. */
export function StaffPickerSheet({
  session,
  memberId,
  onSelect,
  ...sheetProps
}: StaffPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const staff = listStaffMembers(useRoster());

  function selectMember(selectedId: string | null): void {
    if (selectedId !== memberId) onSelect(selectedId);
    sheetProps.onClose();
  }

  function describeAssignments(staffId: string): string {
    const teams = session.teams.filter((team) => team.coachId === staffId);
    const duties = DUTIES.filter(({ field }) => session[field] === staffId);
    return joinDetails(
      ...teams.map((team) => t('teams.teamName', { bib: t(`teams.bibs.${team.name}`) })),
      ...duties.map(({ duty }) => t(`teams.duties.${duty}`)),
    );
  }

  return (
    <Sheet {...sheetProps}>
      <Column gap="sm" role="radiogroup" aria-label={sheetProps.title}>
        {staff.map((member) => (
          <OptionCard
            key={member.id}
            title={getMemberName(member)}
            subtitle={describeAssignments(member.id) || t(`common.roles.${member.role}`)}
            leading={<Avatar name={getMemberName(member)} />}
            isSelected={member.id === memberId}
            onPress={() => selectMember(member.id)}
          />
        ))}
        <OptionCard
          title={t('teams.nobody')}
          leading={<Avatar icon="remove" />}
          isSelected={memberId === null}
          onPress={() => selectMember(null)}
        />
      </Column>
    </Sheet>
  );
}
