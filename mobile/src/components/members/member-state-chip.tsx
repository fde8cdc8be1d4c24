import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MemberState } from '@/api/schema';
import { Chip } from '@/components/ui/chip';
import type { Tone } from '@/constants/theme';

const TONE_BY_STATE: Record<MemberState, Tone> = {
  unsent: 'warning',
  invited: 'neutral',
  undelivered: 'danger',
  expired: 'warning',
  active: 'success',
  deactivated: 'neutral',
};

export function MemberStateChip({ state }: { state: MemberState }): ReactNode {
  const { t } = useTranslation();
  return <Chip label={t(`members.states.${state}`)} tone={TONE_BY_STATE[state]} />;
}
