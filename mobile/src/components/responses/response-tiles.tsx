import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CountTiles, SmallCountTiles } from '@/components/ui/count-tiles';
import type { ResponseCounts } from '@/lib/responses';

/** What an answer is about, which selects its wording: coming, or traveling. */
export type AnswerSubject = 'session' | 'tour';

const GROUPS = [
  { group: 'yes', tone: 'primary', pitchTone: 'pitchSolid' },
  { group: 'no', tone: 'danger', pitchTone: 'pitchOverlay' },
  { group: 'pending', tone: 'neutral', pitchTone: 'pitchOverlay' },
] as const;

interface ResponseTilesProps {
  counts: ResponseCounts;
  subject?: AnswerSubject;
  variant?: 'card' | 'pitch' | 'row';
}

export function ResponseTiles({
  counts,
  subject = 'session',
  variant = 'card',
}: ResponseTilesProps): ReactNode {
  const { t } = useTranslation();
  const tiles = GROUPS.map(({ group, tone, pitchTone }) => ({
    label: t(`responses.groups.${subject}.${group}`),
    count: counts[group],
    tone: variant === 'pitch' ? pitchTone : tone,
  }));
  if (variant === 'row') return <SmallCountTiles tiles={tiles} />;
  return (
    <CountTiles tiles={tiles} captionColor={variant === 'pitch' ? 'pitchCaption' : undefined} />
  );
}
