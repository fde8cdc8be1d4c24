import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/list-card';
import { MenuRow } from '@/components/ui/menu-row';
import { Notice } from '@/components/ui/notice';
import { Caption } from '@/components/ui/text';
import type { FileSource } from '@/device/device-services';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDeviceServices } from '@/hooks/use-device-services';
import { detectFileType, type FileType, MAX_FILE_BYTES } from '@/lib/files';
import { runBestEffort } from '@/sync/retry';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'library', icon: 'images-outline' },
  { source: 'document', icon: 'document-outline' },
] as const;

export interface PickedFile {
  uri: string;
  type: FileType;
}

type PickProblem = 'content_too_large' | 'unsupported_file_type';

/** Picks a receipt or document, and checks its size and type as the server will. */
export function FileSourcePicker({
  onPicked,
}: {
  onPicked: (file: PickedFile) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { pickFile, fileStore, openSystemSettings } = useDeviceServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [problem, setProblem] = useState<PickProblem | null>(null);

  const { runAction: pickFromSource, error } = useAsyncAction(async (source: FileSource) => {
    setProblem(null);
    const result = await pickFile(source);
    setIsCameraDenied(result.status === 'denied');
    if (result.status !== 'picked') return;
    const { byteCount, headerBytes } = await fileStore.getFileInfo(result.uri);
    const type = detectFileType(headerBytes);
    if (byteCount > MAX_FILE_BYTES) setProblem('content_too_large');
    else if (type === null) setProblem('unsupported_file_type');
    else onPicked({ uri: result.uri, type });
  });

  return (
    <>
      {isCameraDenied && (
        <Notice
          tone="warning"
          title={t('tours.files.cameraDenied')}
          message={t('tours.files.deniedAdvice')}
        >
          <Button
            label={t('tours.files.openSettings')}
            tone="surface"
            isSmall
            onPress={() => runBestEffort(openSystemSettings())}
          />
        </Notice>
      )}
      {problem !== null && <Notice tone="danger" title={t(`errors.codes.${problem}`)} />}
      {error !== null && <Notice tone="danger" title={t('tours.files.unreadable')} />}
      <ListCard>
        {SOURCES.map(({ source, icon }) => (
          <MenuRow
            key={source}
            icon={icon}
            title={t(`tours.files.sources.${source}`)}
            onPress={() => pickFromSource(source)}
          />
        ))}
      </ListCard>
      <Caption isCentered>{t('tours.files.limits')}</Caption>
    </>
  );
}
