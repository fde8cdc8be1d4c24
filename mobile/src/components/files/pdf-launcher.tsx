import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { DownloadedFile } from '@/api/files';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ScrollContent } from '@/components/ui/scroll-content';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useShowToast } from '@/hooks/use-toast';

/** Opens a PDF in the system viewer, at once and again on request. */
export function PdfLauncher({ file }: { file: DownloadedFile }): ReactNode {
  const { t } = useTranslation();
  const { fileStore } = useDeviceServices();
  const showToast = useShowToast();

  function openPdf(): void {
    fileStore
      .openFile(file.uri, file.contentType)
      .catch(() => showToast({ message: t('tours.files.noViewer') }));
  }

  const openOnMount = useEffectEvent(openPdf);
  useEffect(() => openOnMount(), []);

  return (
    <ScrollContent>
      <EmptyState
        icon="document-text-outline"
        title={t('tours.files.pdf')}
        message={t('tours.files.pdfHint')}
      >
        <Button label={t('tours.files.openPdf')} icon="open-outline" onPress={openPdf} />
      </EmptyState>
    </ScrollContent>
  );
}
