import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useConfirm } from '@/hooks/use-confirm';
import { useDiscardEntries } from '@/hooks/use-discard-entries';
import { useErrorCodeMessage } from '@/hooks/use-error-message';
import { useFormatter } from '@/hooks/use-formatter';
import { useSyncState } from '@/hooks/use-member-session';
import type { UploadEntry } from '@/sync/state';

/** A file that is waiting, uploading or refused. */
export function UploadRow({ upload, title }: { upload: UploadEntry; title: string }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const confirmAction = useConfirm();
  const discardEntries = useDiscardEntries();
  const getCodeMessage = useErrorCodeMessage();
  const fraction = useSyncState(({ uploadProgress }) =>
    uploadProgress?.id === upload.id ? uploadProgress.fraction : null,
  );

  function describeState(): string {
    if (upload.code !== null) return getCodeMessage(upload.code);
    return fraction === null
      ? t('tours.files.waiting')
      : t('tours.files.uploading', { percent: formatPercent(fraction) });
  }

  async function discardUpload(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('tours.files.discardTitle'),
      message: t('tours.files.discardMessage'),
      confirmLabel: t('common.discard'),
    });
    if (isConfirmed) discardEntries(upload.id);
  }

  return (
    <View>
      <ListRow
        title={title}
        subtitle={describeState()}
        leading={
          upload.code === null ? (
            <Avatar icon="cloud-upload-outline" />
          ) : (
            <Avatar icon="alert" tone="danger" />
          )
        }
        trailing={
          <IconButton
            label={t('common.removeName', { name: title })}
            icon="trash-outline"
            onPress={() => void discardUpload()}
          />
        }
      />
      {fraction !== null && <ProgressBar segments={[{ fraction, color: 'primary' }]} />}
    </View>
  );
}
