import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useInviteMembers } from '@/api/members';
import type { Role } from '@/api/schema';
import { FormBody } from '@/components/forms/form-body';
import { FormTextField } from '@/components/forms/form-text-field';
import { Card } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { MAX_COUNT, MAX_LENGTH } from '@/constants/limits';
import { useShowToast } from '@/hooks/use-toast';
import { isEmailAddress, splitEmailList } from '@/lib/emails';
import { joinDetails } from '@/lib/text';

import { LinkedPlayersField, RoleField } from './access-fields';

interface InvitationValues {
  emails: string;
  role: Role;
  playerIds: string[];
}

export function InvitationForm({ initialPlayerIds }: { initialPlayerIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const inviteMembers = useInviteMembers();
  const showToast = useShowToast();
  const form = useForm<InvitationValues>({
    defaultValues: { emails: '', role: 'family', playerIds: initialPlayerIds },
  });
  const emailCount = splitEmailList(useWatch({ control: form.control, name: 'emails' })).length;

  function validateEmails(text: string): string | undefined {
    const emails = splitEmailList(text);
    const invalidEntry =
      emails.length === 0 ? text : emails.find((email) => !isEmailAddress(email));
    if (invalidEntry !== undefined) return t('members.invalidEmail', { entry: invalidEntry });
    return emails.length > MAX_COUNT.invitedEmails
      ? t('members.tooManyEmails', { max: MAX_COUNT.invitedEmails })
      : undefined;
  }

  async function sendInvitations(values: InvitationValues): Promise<void> {
    const { invitedEmails, alreadyActiveEmails } = await inviteMembers.mutateAsync({
      ...values,
      emails: splitEmailList(values.emails),
    });
    showToast({
      message: joinDetails(
        invitedEmails.length > 0 && t('members.invitationsSent', { count: invitedEmails.length }),
        alreadyActiveEmails.length > 0 &&
          t('members.alreadyActive', { count: alreadyActiveEmails.length }),
      ),
    });
  }

  return (
    <FormBody
      form={form}
      submitLabel={t('members.sendInvitations', { count: Math.max(emailCount, 1) })}
      needsConnection
      onSubmit={sendInvitations}
    >
      <Card>
        <SectionHeader title={t('members.invitation')} />
        <FormTextField
          form={form}
          name="emails"
          label={t('members.emails')}
          hint={t('members.emailsHint')}
          isRequired
          validate={validateEmails}
          multiline
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={MAX_COUNT.invitedEmails * MAX_LENGTH.email}
        />
        <RoleField form={form} name="role" />
      </Card>
      <LinkedPlayersField form={form} name="playerIds" />
    </FormBody>
  );
}
