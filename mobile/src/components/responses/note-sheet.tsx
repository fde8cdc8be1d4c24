import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Player, SessionResponse, TrainingSession } from '@/api/schema';
import { FormSheet } from '@/components/forms/form-sheet';
import { FormTextField } from '@/components/forms/form-text-field';
import { useMemberSession } from '@/hooks/use-member-session';
import { buildSetResponse } from '@/sync/mutation-builders';

interface NoteSheetProps {
  session: TrainingSession;
  player: Player;
  response: SessionResponse;
  onClose: () => void;
}

export function NoteSheet({ session, player, response, onClose }: NoteSheetProps): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const form = useForm({ defaultValues: { note: response.note ?? '' } });

  function saveNote({ note }: { note: string }): Promise<void> {
    const values = { playerId: player.id, answer: response.answer, note: note.trim() || null };
    return memberSession.submitMutations([buildSetResponse(memberSession, session, values)]);
  }

  return (
    <FormSheet
      form={form}
      initialFieldName="note"
      title={t('responses.note.title')}
      subtitle={player.name}
      submitLabel={t('common.save')}
      onSubmit={saveNote}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="note"
        label={t('responses.note.label')}
        placeholder={t('responses.note.placeholder')}
        multiline
      />
    </FormSheet>
  );
}
