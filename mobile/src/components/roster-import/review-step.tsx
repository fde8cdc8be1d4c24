import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/errors';
import { type RosterSource, useImportPreviewQuery, useImportRoster } from '@/api/roster-import';
import type { ImportLinkConfirmation, ImportOptions, ImportResult } from '@/api/schema';
import { OfflineHint } from '@/components/forms/submit-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Footer } from '@/components/ui/footer';
import { HeroBand } from '@/components/ui/hero-band';
import { Row } from '@/components/ui/layout';
import { PillTabs } from '@/components/ui/pill-tabs';
import { QueryContent } from '@/components/ui/query-content';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Skeleton } from '@/components/ui/skeleton';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useIsOffline } from '@/hooks/use-member-session';
import { countWhere } from '@/lib/collections';

import { ColumnMapping } from './column-mapping';
import { PreviewRows } from './preview-rows';

const TABS = ['players', 'columns'] as const;
const DEFAULT_OPTIONS: ImportOptions = {
  mapping: [],
  confirmedLinks: [],
  sheetIndex: null,
  headerRowNumber: null,
  includeNameOnlyRows: false,
};

interface ReviewStepProps {
  source: RosterSource;
  onImported: (result: ImportResult) => void;
  onChangeSource: () => void;
}

export function ReviewStep({ source, onImported, onChangeSource }: ReviewStepProps): ReactNode {
  const { t } = useTranslation();
  const services = useDeviceServices();
  const isOffline = useIsOffline();
  const getErrorMessage = useErrorMessage();
  const [tab, setTab] = useState<(typeof TABS)[number]>('players');
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [previousOptions, setPreviousOptions] = useState(DEFAULT_OPTIONS);
  // Kept apart from `options`, so that a confirmation does not upload the file again.
  const [confirmedLinks, setConfirmedLinks] = useState<ImportLinkConfirmation[]>([]);
  const query = useImportPreviewQuery(services, source, options);
  const importRoster = useImportRoster(services, source);

  function changeOptions(changes: Partial<ImportOptions>): void {
    setPreviousOptions(options);
    setOptions({ ...options, ...changes });
  }

  if (isRefusal(query.error)) {
    const hasDefaultOptions = options === DEFAULT_OPTIONS;
    return (
      <ScrollContent>
        <EmptyState
          icon="document-outline"
          title={t(hasDefaultOptions ? 'rosterImport.unreadable' : 'rosterImport.unusableChoice')}
          message={getErrorMessage(query.error)}
        >
          {hasDefaultOptions ? (
            <Button label={t('rosterImport.chooseAnother')} onPress={onChangeSource} />
          ) : (
            <Button label={t('common.undo')} onPress={() => setOptions(previousOptions)} />
          )}
        </EmptyState>
      </ScrollContent>
    );
  }

  const count = countWhere(query.data?.players ?? [], (player) => player.status !== 'unchanged');
  return (
    <>
      <HeroBand>
        <PillTabs
          options={TABS.map((value) => ({ value, label: t(`rosterImport.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      </HeroBand>
      <QueryContent query={query} skeleton={<Skeleton cardHeight={108} />}>
        {(preview) =>
          tab === 'columns' ? (
            <ColumnMapping preview={preview} options={options} onChange={changeOptions} />
          ) : (
            <PreviewRows
              preview={preview}
              confirmedLinks={confirmedLinks}
              onConfirmedLinksChange={setConfirmedLinks}
              onOptionsChange={changeOptions}
            />
          )
        }
      </QueryContent>
      <Footer>
        <ErrorNotice error={importRoster.error} />
        <OfflineHint />
        <Row>
          <Button label={t('common.back')} tone="secondary" onPress={onChangeSource} />
          <Button
            label={t('rosterImport.confirm', { count })}
            fillsRow
            isLoading={importRoster.isPending || query.isFetching}
            disabled={isOffline || count + confirmedLinks.length === 0}
            onPress={() =>
              importRoster.mutate({ ...options, confirmedLinks }, { onSuccess: onImported })
            }
          />
        </Row>
      </Footer>
    </>
  );
}
