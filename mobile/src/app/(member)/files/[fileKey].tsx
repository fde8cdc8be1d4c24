import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isRefusal } from '@/api/errors';
import { useFileQuery } from '@/api/files';
import { PdfLauncher } from '@/components/files/pdf-launcher';
import { ZoomableImage } from '@/components/files/zoomable-image';
import { DetailScreen } from '@/components/shell/screens';
import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { QueryContent } from '@/components/ui/query-content';
import { Skeleton } from '@/components/ui/skeleton';
import { useDeviceServices } from '@/hooks/use-device-services';

export default function FileRoute(): ReactNode {
  const { t } = useTranslation();
  const { fileKey, title = t('tours.files.file') } = useLocalSearchParams<{
    fileKey: string;
    title?: string;
  }>();
  const query = useFileQuery(fileKey, useDeviceServices().fileStore);
  if (isRefusal(query.error))
    return <UnavailableScreen reason={query.error.code === 'forbidden' ? 'denied' : 'notFound'} />;
  return (
    <DetailScreen title={title}>
      <QueryContent query={query} skeleton={<Skeleton cardHeight={460} rowCount={0} />}>
        {(file) =>
          file.contentType === 'application/pdf' ? (
            <PdfLauncher file={file} />
          ) : (
            <ZoomableImage uri={file.uri} label={title} />
          )
        }
      </QueryContent>
    </DetailScreen>
  );
}
