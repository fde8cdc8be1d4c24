import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { Row } from '@/components/ui/layout';
import { PitchPanel } from '@/components/ui/pitch-panel';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Caption, Text } from '@/components/ui/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import {
  findRunningBlock,
  formatDuration,
  getBlockTiming,
  getElapsedSeconds,
  type RunningBlock,
} from '@/lib/block-timing';

import { LiveChip } from './live-chip';
import { TimerDigits } from './timer-digits';

// Twice a second, so that timer drift never skips a digit.
const TICK_INTERVAL_MS = 500;

interface PanelProps {
  eyebrow: string;
  title: string;
  isLive?: boolean;
  children?: ReactNode;
}

function Panel({ eyebrow, title, isLive = false, children }: PanelProps): ReactNode {
  return (
    <PitchPanel gap="sm">
      <Row isSpread>
        <Text variant="section" color="pitchCaption">
          {eyebrow}
        </Text>
        {isLive && <LiveChip />}
      </Row>
      <Text role="heading" variant="heading" color="onPitch">
        {title}
      </Text>
      {children}
    </PitchPanel>
  );
}

function BlockTimer({ block }: { block: RunningBlock }): ReactNode {
  const { t } = useTranslation();
  const { elapsedSeconds, remainingSeconds, progress } = getBlockTiming(
    block,
    useNow(TICK_INTERVAL_MS),
  );
  const isOvertime = remainingSeconds < 0;
  const color = isOvertime ? 'pitchWarning' : 'onPitch';
  return (
    <>
      <TimerDigits
        time={(isOvertime ? '+' : '') + formatDuration(remainingSeconds)}
        caption={isOvertime ? t('live.overtime') : t('live.remaining')}
        color={color}
      />
      <ProgressBar trackColor="pitchOverlay" segments={[{ fraction: progress, color }]} />
      <Row isSpread>
        <Caption color="pitchCaption">
          {t('live.elapsedTime', { time: formatDuration(elapsedSeconds) })}
        </Caption>
        <Caption color="pitchCaption">{t('common.minutes', { count: block.minutes })}</Caption>
      </Row>
    </>
  );
}

function SessionTimer({ startedAt }: { startedAt: string }): ReactNode {
  const { t } = useTranslation();
  const elapsedSeconds = getElapsedSeconds(startedAt, useNow(TICK_INTERVAL_MS));
  return <TimerDigits time={formatDuration(elapsedSeconds)} caption={t('live.sinceStart')} />;
}

export function LivePanel({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const block = findRunningBlock(session);
  const blockCount = session.blocks.length;

  if (block !== undefined) {
    return (
      <Panel
        isLive
        eyebrow={t('live.blockNumber', { number: block.order + 1, total: blockCount })}
        title={block.title}
      >
        <BlockTimer block={block} />
      </Panel>
    );
  }
  switch (session.status) {
    case 'live':
      return (
        <Panel
          isLive
          eyebrow={blockCount > 0 ? t('live.planComplete') : t('live.noPlan')}
          title={t('live.underWay')}
        >
          <SessionTimer startedAt={session.startedAt ?? session.startsAt} />
        </Panel>
      );
    case 'planned':
      return (
        <Panel
          eyebrow={t('live.notStarted')}
          title={t('live.startsAt', { time: formatTime(session.startsAt) })}
        >
          <Caption color="pitchCaption">{t('live.notStartedHint')}</Caption>
        </Panel>
      );
    case 'ended':
      return (
        <Panel
          eyebrow={t('live.fullTime')}
          title={t('live.endedAt', { time: formatTime(session.endedAt ?? session.startsAt) })}
        />
      );
    case 'cancelled':
      return null;
  }
}
