import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FileSourcePicker } from '@/components/files/file-source-picker';
import { UploadRow } from '@/components/files/upload-row';
import type { TravelerProps } from '@/components/tours/traveler-props';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { useShowError } from '@/hooks/use-error-message';
import { useMemberName } from '@/hooks/use-member-name';
import { useMemberSession } from '@/hooks/use-member-session';
import { useOpenFile } from '@/hooks/use-open-file';
import { getFirstName } from '@/lib/names';
import { findDocument } from '@/lib/tours';
import type { UploadEntry } from '@/sync/state';

function DocumentRow({
  tour,
  player,
  kind,
  onUpload,
}: TravelerProps & { kind: string; onUpload: () => void }): ReactNode {
  const { t } = useTranslation();
  const openFile = useOpenFile();
  const getName = useMemberName();
  const document = findDocument(tour, player.id, kind);
  const fileKey = document?.fileKey;
  const actionLabel = document ? t('tours.documents.replace') : t('tours.documents.upload');

  function describeState(): string {
    if (document === undefined) return t('tours.documents.missing');
    return fileKey
      ? t('tours.documents.viewable')
      : t('tours.documents.onFile', { name: getFirstName(getName(document.uploadedBy)) });
  }

  return (
    <Row gap="sm">
      <ListRow
        title={kind}
        subtitle={describeState()}
        leading={
          <Avatar
            icon={document ? 'checkmark' : 'document-outline'}
            tone={document ? 'success' : 'warning'}
          />
        }
        hasChevron={false}
        onPress={fileKey ? () => openFile(fileKey, kind) : undefined}
        style={styles.document}
      />
      <Button
        label={actionLabel}
        aria-label={`${actionLabel}: ${kind}, ${player.name}`}
        tone={document ? 'secondary' : 'success'}
        isSmall
        onPress={onUpload}
      />
    </Row>
  );
}

export function TravelerDocuments({
  tour,
  player,
  uploads,
}: TravelerProps & { uploads: readonly UploadEntry[] }): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const showError = useShowError();
  const [openKind, setOpenKind] = useState<string | null>(null);

  function uploadDocument(documentKind: string, fileUri: string): void {
    const id = memberSession.services.generateUuid();
    memberSession
      .submitUpload(
        { kind: 'set_travel_document', id, tourId: tour.id, playerId: player.id, documentKind },
        fileUri,
      )
      .catch(showError)
      .finally(() => setOpenKind(null));
  }

  return (
    <View>
      <SectionHeader title={t('tours.tabs.documents')} />
      {tour.documentKinds.map((kind) => {
        const upload = uploads.find(
          ({ payload }) => payload.kind === 'set_travel_document' && payload.documentKind === kind,
        );
        return upload ? (
          <UploadRow key={kind} upload={upload} title={kind} />
        ) : (
          <DocumentRow
            key={kind}
            tour={tour}
            player={player}
            kind={kind}
            onUpload={() => setOpenKind(kind)}
          />
        );
      })}
      {openKind !== null && (
        <Sheet title={openKind} subtitle={player.name} onClose={() => setOpenKind(null)}>
          <FileSourcePicker onPicked={({ uri }) => uploadDocument(openKind, uri)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  document: { flex: 1 },
});
