import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Block, TrainingSession } from '@/api/schema';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Caption } from '@/components/ui/text';
import { findNextBlock, findRunningBlock } from '@/lib/block-timing';

export function BlockPlan({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const runningBlock = findRunningBlock(session);
  const nextBlock = session.status === 'live' ? findNextBlock(session) : undefined;

  function renderStateIcon(block: Block): ReactNode {
    if (block === runningBlock) return <Icon name="play-circle" size={26} color="danger" />;
    if (block.endedAt !== null) return <Icon name="checkmark-circle" size={26} color="primary" />;
    return <Icon name="ellipse-outline" size={26} color="controlBorder" />;
  }

  return (
    <ListCard>
      {session.blocks.map((block) => (
        <ListRow
          key={block.id}
          title={block.title}
          leading={renderStateIcon(block)}
          trailing={
            <>
              {block === nextBlock && <Chip label={t('live.next')} />}
              <Caption>{t('common.minutes', { count: block.minutes })}</Caption>
            </>
          }
        />
      ))}
    </ListCard>
  );
}
