import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useErrorMessage } from '@/hooks/use-error-message';
import type { PagedSessions } from '@/hooks/use-paged-sessions';

/** The end of a list of past sessions: loads the next page, or says why it cannot. */
export function OlderSessionsLoader({ query }: Pick<PagedSessions, 'query'>): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const loadPage = (): void => void (query.hasNextPage ? query.fetchNextPage() : query.refetch());

  if (query.isError) {
    return (
      <Notice
        tone="neutral"
        title={t('sessions.olderUnavailable')}
        message={getErrorMessage(query.error)}
      >
        <Button
          label={t('common.retry')}
          tone="surface"
          isSmall
          isLoading={query.isFetching}
          onPress={loadPage}
        />
      </Notice>
    );
  }
  if (!query.isPending && !query.hasNextPage) return null;
  return (
    <Button
      label={t('sessions.loadOlder')}
      tone="secondary"
      isLoading={query.isFetching}
      onPress={loadPage}
    />
  );
}
