import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportOptions, ImportPreview } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { CountTiles } from '@/components/ui/count-tiles';
import { Notice } from '@/components/ui/notice';
import { countWhere } from '@/lib/collections';

export interface PreviewSummaryProps {
  preview: ImportPreview;
  onOptionsChange: (changes: Partial<ImportOptions>) => void;
}

export function PreviewSummary({ preview, onOptionsChange }: PreviewSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { players, skippedRows, columns, newPositions, deactivatedEmails } = preview;
  const ignoredHeaders = columns
    .filter((column) => column.field === null && column.sampleValue !== '')
    .map((column) => column.header || t('rosterImport.column', { number: column.index + 1 }));
  const nameOnlyCount = countWhere(skippedRows, (row) => row.reason === 'name_only');
  return (
    <>
      <Card>
        <CountTiles
          tiles={[
            {
              label: t('rosterImport.statuses.new'),
              count: countWhere(players, ({ status }) => status === 'new'),
              tone: 'primary',
            },
            {
              label: t('rosterImport.statuses.changed'),
              count: countWhere(players, ({ status }) => status === 'changed'),
              tone: 'warning',
            },
            { label: t('rosterImport.skipped'), count: skippedRows.length, tone: 'neutral' },
          ]}
        />
      </Card>
      {ignoredHeaders.length > 0 && (
        <Notice
          tone="warning"
          title={t('rosterImport.ignoredColumns')}
          message={t('rosterImport.ignoredColumnsHint', { columns: ignoredHeaders.join(', ') })}
        />
      )}
      {newPositions.length > 0 && (
        <Notice
          tone="neutral"
          title={t('rosterImport.newPositions')}
          message={newPositions.join(', ')}
        />
      )}
      {deactivatedEmails.length > 0 && (
        <Notice
          tone="neutral"
          title={t('rosterImport.deactivatedEmails')}
          message={deactivatedEmails.join(', ')}
        />
      )}
      {nameOnlyCount > 0 && (
        <Notice tone="neutral" title={t('rosterImport.nameOnlyRows', { count: nameOnlyCount })}>
          <Button
            label={t('rosterImport.includeNameOnly')}
            tone="surface"
            isSmall
            onPress={() => onOptionsChange({ includeNameOnlyRows: true })}
          />
        </Notice>
      )}
    </>
  );
}
