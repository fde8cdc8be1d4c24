import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { MedicalContact } from '@/api/schema';
import { FormSheet } from '@/components/forms/form-sheet';
import { FormTextField } from '@/components/forms/form-text-field';
import { PhoneField } from '@/components/forms/typed-fields';
import { TextButton } from '@/components/ui/text-button';
import { useConfirm } from '@/hooks/use-confirm';
import { useMemberSession } from '@/hooks/use-member-session';
import { useSubmitMutations } from '@/hooks/use-submit-mutations';
import { pickChangedFields } from '@/lib/collections';

type ContactValues = Omit<MedicalContact, 'id'>;

/** Edits `contact`, or adds a new one without it. */
export function ContactSheet({
  contact,
  onClose,
}: {
  contact: MedicalContact | undefined;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const memberSession = useMemberSession();
  const confirmAction = useConfirm();
  const submitMutations = useSubmitMutations();
  const form = useForm<ContactValues>({
    defaultValues: contact ?? { name: '', role: '', phone: '' },
  });

  function saveContact({ name, role, phone }: ContactValues): Promise<void> {
    const fields = { name: name.trim(), role: role.trim(), phone: phone.trim() };
    return memberSession.submitMutations([
      contact
        ? {
            kind: 'update_medical_contact',
            contactId: contact.id,
            changes: pickChangedFields<ContactValues>(contact, fields),
          }
        : {
            kind: 'create_medical_contact',
            contact: { id: memberSession.services.generateUuid(), ...fields },
          },
    ]);
  }

  async function deleteContact({ id, name }: MedicalContact): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('medical.delete.title', { name }),
      message: t('medical.delete.message'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    onClose();
    await submitMutations({ kind: 'delete_medical_contact', contactId: id });
  }

  return (
    <FormSheet
      form={form}
      title={contact ? t('medical.editContact') : t('medical.addContact')}
      submitLabel={t('common.save')}
      onSubmit={saveContact}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        nextName="role"
        label={t('medical.name')}
        isRequired
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="role"
        nextName="phone"
        label={t('medical.role')}
        placeholder={t('medical.rolePlaceholder')}
      />
      <PhoneField form={form} name="phone" label={t('medical.phone')} isRequired />
      {contact && (
        <TextButton
          label={t('medical.delete.action')}
          icon="trash-outline"
          color="danger"
          onPress={() => void deleteContact(contact)}
        />
      )}
    </FormSheet>
  );
}
