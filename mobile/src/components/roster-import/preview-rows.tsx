import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  ImportFamilyLink,
  ImportLinkConfirmation,
  ImportPlayer,
  ImportProblem,
  ImportSkippedRow,
} from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { CheckboxRow } from '@/components/ui/checkbox-row';
import { GroupedList, type ListSection } from '@/components/ui/grouped-list';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { joinDetails } from '@/lib/text';

import { PreviewSummary, type PreviewSummaryProps } from './preview-summary';

const STATUS_ORDER = ['new', 'changed', 'unchanged'] as const;

interface PreviewRow {
  id: string;
  renderRow: () => ReactNode;
}

interface PreviewRowsProps extends PreviewSummaryProps {
  confirmedLinks: ImportLinkConfirmation[];
  onConfirmedLinksChange: (links: ImportLinkConfirmation[]) => void;
}

function buildSection<Item>(
  title: string,
  items: readonly Item[],
  renderItem: (item: Item) => ReactNode,
): ListSection<PreviewRow> {
  return {
    key: title,
    header: <SectionHeader title={title} count={items.length} />,
    items: items.map((item, index) => ({ id: String(index), renderRow: () => renderItem(item) })),
  };
}

export function PreviewRows({
  preview,
  confirmedLinks,
  onConfirmedLinksChange,
  onOptionsChange,
}: PreviewRowsProps): ReactNode {
  const { t } = useTranslation();

  function renderProblem({
    rowNumber,
    columnIndex,
    columnHeader,
    code,
    value,
  }: ImportProblem): ReactNode {
    const column =
      columnHeader ||
      (columnIndex !== null && t('rosterImport.column', { number: columnIndex + 1 }));
    return (
      <ListRow
        title={joinDetails(t('rosterImport.row', { number: rowNumber }), column)}
        subtitle={t(`rosterImport.problems.${code}`, { value })}
        leading={<Icon name="alert-circle" size={26} color="danger" />}
      />
    );
  }

  function renderLink({ playerId, playerName, email }: ImportFamilyLink): ReactNode {
    const otherLinks = confirmedLinks.filter(
      (link) => link.playerId !== playerId || link.email !== email,
    );
    const isChecked = otherLinks.length < confirmedLinks.length;
    return (
      <CheckboxRow
        title={email}
        subtitle={t('rosterImport.linkHint', { name: playerName })}
        isChecked={isChecked}
        onPress={() =>
          onConfirmedLinksChange(isChecked ? otherLinks : [...otherLinks, { playerId, email }])
        }
      />
    );
  }

  function renderPlayer({
    name,
    birthYear,
    position,
    status,
    changedFields,
    familyEmails,
  }: ImportPlayer): ReactNode {
    const changes = changedFields.map((field) => t(`rosterImport.fields.${field}`)).join(', ');
    const details = joinDetails(birthYear?.toString(), position, ...familyEmails);
    return (
      <ListRow
        title={name}
        subtitle={status === 'changed' ? changes : details}
        leading={<Avatar name={name} />}
      />
    );
  }

  function renderSkippedRow({ rowNumber, name, reason }: ImportSkippedRow): ReactNode {
    return (
      <ListRow
        title={joinDetails(t('rosterImport.row', { number: rowNumber }), name)}
        subtitle={t(`rosterImport.skipReasons.${reason}`)}
      />
    );
  }

  return (
    <GroupedList
      header={<PreviewSummary preview={preview} onOptionsChange={onOptionsChange} />}
      sections={[
        buildSection(t('rosterImport.problemsTitle'), preview.problems, renderProblem),
        buildSection(t('rosterImport.linksTitle'), preview.newFamilyLinks, renderLink),
        buildSection(t('rosterImport.skipped'), preview.skippedRows, renderSkippedRow),
        ...STATUS_ORDER.map((status) =>
          buildSection(
            t(`rosterImport.statuses.${status}`),
            preview.players.filter((player) => player.status === status),
            renderPlayer,
          ),
        ),
      ]}
      renderItem={(row) => row.renderRow()}
    />
  );
}
