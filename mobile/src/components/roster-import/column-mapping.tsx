import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportField, ImportOptions, ImportPreview } from '@/api/schema';
import { Card } from '@/components/ui/card';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SectionHeader } from '@/components/ui/section-header';
import { SelectField } from '@/components/ui/select-field';

const IMPORT_FIELDS: readonly ImportField[] = [
  'name',
  'first_name',
  'last_name',
  'birth_year',
  'level',
  'position',
  'blood_type',
  'allergies',
  'medications',
  'coverage',
  'coverage_number',
  'email_1',
  'email_2',
  'email_3',
  'phone_1',
  'phone_2',
  'phone_3',
  'non_player',
];
const IGNORED = 'ignored';
const SELECTABLE_HEADER_ROW_COUNT = 10;

interface ColumnMappingProps {
  preview: ImportPreview;
  options: ImportOptions;
  onChange: (changes: Partial<ImportOptions>) => void;
}

export function ColumnMapping({ preview, options, onChange }: ColumnMappingProps): ReactNode {
  const { t } = useTranslation();
  const fieldOptions = ([IGNORED, ...IMPORT_FIELDS] as const).map((value) => ({
    value,
    label: t(`rosterImport.fields.${value}`),
  }));
  const headerRowOptions = Array.from(
    { length: Math.max(SELECTABLE_HEADER_ROW_COUNT, preview.headerRowNumber) + 1 },
    (_, number) => ({
      value: String(number),
      label: number === 0 ? t('rosterImport.noHeaderRow') : t('rosterImport.row', { number }),
    }),
  );

  function mapColumn(index: number, value: ImportField | typeof IGNORED): void {
    const otherColumns = options.mapping.filter((column) => column.index !== index);
    onChange({ mapping: [...otherColumns, { index, field: value === IGNORED ? null : value }] });
  }

  return (
    <ScrollContent>
      <Card>
        {preview.sheetNames.length > 1 && (
          <SelectField
            label={t('rosterImport.sheet')}
            options={preview.sheetNames.map((label, index) => ({ value: String(index), label }))}
            value={String(options.sheetIndex ?? preview.sheetIndex)}
            onChange={(value) =>
              onChange({ sheetIndex: Number(value), headerRowNumber: null, mapping: [] })
            }
          />
        )}
        <SelectField
          label={t('rosterImport.headerRow')}
          options={headerRowOptions}
          value={String(options.headerRowNumber ?? preview.headerRowNumber)}
          onChange={(value) => onChange({ headerRowNumber: Number(value), mapping: [] })}
        />
      </Card>
      <Card>
        <SectionHeader title={t('rosterImport.mappingTitle')} />
        {preview.columns.map((column) => (
          <SelectField
            key={column.index}
            label={column.header || t('rosterImport.column', { number: column.index + 1 })}
            hint={column.sampleValue && t('rosterImport.sample', { value: column.sampleValue })}
            options={fieldOptions}
            value={
              (options.mapping.find(({ index }) => index === column.index) ?? column).field ??
              IGNORED
            }
            onChange={(value) => mapColumn(column.index, value)}
          />
        ))}
      </Card>
    </ScrollContent>
  );
}
