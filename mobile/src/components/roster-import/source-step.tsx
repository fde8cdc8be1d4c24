import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { RosterSource } from '@/api/roster-import';
import { OfflineHint } from '@/components/forms/submit-button';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { ScrollContent } from '@/components/ui/scroll-content';
import { TextField } from '@/components/ui/text-field';
import { MAX_ROSTER_BYTES } from '@/constants/limits';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDeviceServices } from '@/hooks/use-device-services';
import { useIsOffline } from '@/hooks/use-member-session';

interface SourceStepProps {
  pastedText: string;
  onPastedTextChange: (text: string) => void;
  onSelect: (source: RosterSource) => void;
}

export function SourceStep({
  pastedText,
  onPastedTextChange,
  onSelect,
}: SourceStepProps): ReactNode {
  const { t } = useTranslation();
  const { pickFile, fileStore, generateUuid } = useDeviceServices();
  const isOffline = useIsOffline();
  const [isTooLarge, setIsTooLarge] = useState(false);

  const { runAction: chooseFile, error } = useAsyncAction(async () => {
    const pickResult = await pickFile('document');
    if (pickResult.status !== 'picked') return;
    const exceedsLimit = (await fileStore.getFileInfo(pickResult.uri)).byteCount > MAX_ROSTER_BYTES;
    setIsTooLarge(exceedsLimit);
    if (exceedsLimit) return;
    const fileName = generateUuid();
    await fileStore.storeFile(pickResult.uri, fileName);
    onSelect({ fileName });
  });

  return (
    <ScrollContent>
      <EmptyState
        icon="document-text-outline"
        title={t('rosterImport.source.title')}
        message={t('rosterImport.source.message')}
      >
        {isTooLarge && <Notice tone="danger" title={t('errors.codes.roster_too_large')} />}
        <ErrorNotice error={error} />
        <Button
          label={t('rosterImport.source.chooseFile')}
          icon="document-outline"
          disabled={isOffline}
          onPress={() => chooseFile()}
        />
        <OfflineHint />
      </EmptyState>
      <Card>
        <TextField
          label={t('rosterImport.source.paste')}
          hint={t('rosterImport.source.pasteHint')}
          value={pastedText}
          onChangeText={onPastedTextChange}
          multiline
          autoCorrect={false}
        />
        <Button
          label={t('rosterImport.source.usePasted')}
          tone="secondary"
          disabled={isOffline || pastedText.trim() === ''}
          onPress={() => onSelect({ text: pastedText })}
        />
      </Card>
    </ScrollContent>
  );
}
