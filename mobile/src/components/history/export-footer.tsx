import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/api-context';
import { fetchAttendanceCsv } from '@/api/history';
import { OfflineHint } from '@/components/forms/submit-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useShowError } from '@/hooks/use-error-message';
import { useLanguage } from '@/hooks/use-language';
import { useIsOffline } from '@/hooks/use-member-session';

export function ExportFooter(): ReactNode {
  const { t } = useTranslation();
  const api = useApi();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { sharing } = useDeviceServices();
  const { runAction: exportAttendance, isRunning } = useAsyncAction(async () => {
    await sharing.shareCsvFile({
      fileName: t('history.fileName'),
      content: await fetchAttendanceCsv(api, language),
    });
  }, useShowError());
  return (
    <Footer>
      <OfflineHint />
      <Button
        label={t('history.export')}
        icon="share-outline"
        tone="secondary"
        isLoading={isRunning}
        disabled={isOffline}
        onPress={() => exportAttendance()}
      />
    </Footer>
  );
}
