import { useTranslation } from 'react-i18next';

import { findById } from '@/lib/collections';
import { getMemberName } from '@/lib/roster';

import { useDivisionData } from './use-division-data';

/** Returns a lookup of display names, with a fallback for a member who erased theirs. */
export function useMemberName(): (memberId: string | null | undefined) => string {
  const { t } = useTranslation();
  const members = useDivisionData((data) => data.roster.members);
  return (memberId) => getMemberName(findById(members, memberId)) || t('common.someone');
}
