import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';

interface ProposalPanelProps {
  title: string;
  message: string;
  children?: ReactNode;
  /** Undefined when the member may not apply the proposal. */
  onApply: (() => void) | undefined;
  onDismiss: () => void;
}

/** A proposed change to the teams. Nothing moves until Apply. */
export function ProposalPanel({
  title,
  message,
  children,
  onApply,
  onDismiss,
}: ProposalPanelProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice tone="warning" title={title} message={message}>
      {children}
      <Row>
        <Button label={t('common.dismiss')} tone="surface" fillsRow onPress={onDismiss} />
        {onApply && (
          <Button
            label={t('teams.suggestion.apply')}
            fillsRow
            doubleTapKey={title + message}
            onPress={onApply}
          />
        )}
      </Row>
    </Notice>
  );
}
