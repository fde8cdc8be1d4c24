import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrainingSession } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { useConfirm } from '@/hooks/use-confirm';
import { useEndSession } from '@/hooks/use-end-session';
import { useFormatter } from '@/hooks/use-formatter';
import { useMemberSession } from '@/hooks/use-member-session';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { findNextBlock, findRunningBlock } from '@/lib/block-timing';
import { isImminent } from '@/lib/training-sessions';
import { createTimestamp, getServerTimeMs } from '@/sync/clock';

const REPEAT_TAP_WINDOW_MS = 1000;

export function LiveControls({ session }: { session: TrainingSession }): ReactNode {
  const { t } = useTranslation();
  const { store } = useMemberSession();
  const submitMutations = useSubmitMutations();
  const confirmAction = useConfirm();
  const { formatDayAndTime } = useFormatter();
  const endSession = useEndSession(session.id);
  const lastAdvanceMsRef = useRef(0);
  const runningBlock = findRunningBlock(session);
  const canAdvance = runningBlock !== undefined && findNextBlock(session) !== undefined;

  function advanceBlock(): void {
    if (Date.now() - lastAdvanceMsRef.current < REPEAT_TAP_WINDOW_MS) return;
    lastAdvanceMsRef.current = Date.now();
    const at = createTimestamp(store, runningBlock?.startedAt);
    void submitMutations({
      kind: 'advance_block',
      sessionId: session.id,
      fromBlockId: runningBlock?.id ?? null,
      at,
    });
  }

  async function startSession(): Promise<void> {
    const isConfirmed =
      isImminent(session, getServerTimeMs(store)) ||
      (await confirmAction({
        title: t('live.earlyStartTitle'),
        message: t('live.earlyStartMessage', { date: formatDayAndTime(session.startsAt) }),
        confirmLabel: t('live.start'),
      }));
    if (isConfirmed) advanceBlock();
  }

  if (session.status === 'planned') {
    return (
      <Footer>
        <Button label={t('live.start')} icon="play" onPress={() => void startSession()} />
      </Footer>
    );
  }
  return (
    <Footer>
      {canAdvance ? (
        <Row>
          <Button
            label={t('live.end')}
            icon="stop"
            tone="secondary"
            onPress={() => void endSession()}
          />
          <Button
            label={t('live.nextBlock')}
            icon="play-skip-forward"
            fillsRow
            onPress={advanceBlock}
          />
        </Row>
      ) : (
        <Button label={t('sessions.end.action')} icon="stop" onPress={() => void endSession()} />
      )}
    </Footer>
  );
}
