import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useMembersQuery, useUpdateMember } from '@/api/members';
import type { MemberDetail } from '@/api/schema';
import { FormBody } from '@/components/forms/form-body';
import { DetailScreen } from '@/components/shell/screens';
import { UnavailableScreen } from '@/components/shell/unavailable-screen';
import { Card } from '@/components/ui/card';
import { LabelledValue } from '@/components/ui/labelled-value';
import { QueryContent } from '@/components/ui/query-content';
import { SectionHeader } from '@/components/ui/section-header';
import { Skeleton } from '@/components/ui/skeleton';
import { Caption } from '@/components/ui/text';
import { TitleBlock } from '@/components/ui/title-block';
import { useMemberId } from '@/hooks/use-division-data';
import { findById, pickChangedFields } from '@/lib/collections';

import { LinkedPlayersField, RoleField } from './access-fields';
import { MemberStateChip } from './member-state-chip';
import { RevokeButton } from './revoke-button';
import { SendInvitationsButton } from './send-invitations-button';

function MemberSummary({
  member: { id, displayName, email, phone, state },
}: {
  member: MemberDetail;
}): ReactNode {
  const { t } = useTranslation();
  const fallbackTitle = email === null ? t('members.erased') : t('members.invitation');
  return (
    <Card>
      <TitleBlock
        title={displayName || fallbackTitle}
        trailing={<MemberStateChip state={state} />}
      />
      {email !== null && <LabelledValue label={t('auth.email')} value={email} />}
      {phone !== '' && <LabelledValue label={t('medical.phone')} value={phone} />}
      {state !== 'active' && <Caption>{t(`members.stateHints.${state}`)}</Caption>}
      {state !== 'active' && email !== null && (
        <SendInvitationsButton
          memberIds={[id]}
          label={state === 'unsent' ? undefined : t('members.resend')}
          tone="success"
        />
      )}
    </Card>
  );
}

function MemberForm({ member }: { member: MemberDetail }): ReactNode {
  const { t } = useTranslation();
  const isSelf = useMemberId() === member.id;
  const updateMember = useUpdateMember(member.id);
  const [initialValues] = useState({ role: member.role, playerIds: member.playerIds });
  const form = useForm({ defaultValues: initialValues });
  return (
    <FormBody
      form={form}
      submitLabel={t('common.saveChanges')}
      needsConnection
      onSubmit={(values) => updateMember.mutateAsync(pickChangedFields(initialValues, values))}
    >
      <MemberSummary member={member} />
      <Card>
        <SectionHeader title={t('members.access')} />
        <RoleField form={form} name="role" />
      </Card>
      <LinkedPlayersField form={form} name="playerIds" />
      {!isSelf && member.state !== 'deactivated' && <RevokeButton member={member} />}
    </FormBody>
  );
}

export function MemberScreen({ memberId }: { memberId: string }): ReactNode {
  const { t } = useTranslation();
  const query = useMembersQuery();
  const member = findById(query.data ?? [], memberId);
  if (query.isSuccess && member === undefined) return <UnavailableScreen reason="notFound" />;
  return (
    <DetailScreen title={t('members.member')}>
      <QueryContent query={query} skeleton={<Skeleton cardHeight={160} rowCount={2} />}>
        {() => member && <MemberForm member={member} />}
      </QueryContent>
    </DetailScreen>
  );
}
