import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MedicalContact } from '@/api/schema';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { TextButton } from '@/components/ui/text-button';
import { useRole, useRoster } from '@/hooks/use-division-data';
import { useIsCompact } from '@/hooks/use-is-compact';
import { usePhoneCall } from '@/hooks/use-phone-call';
import { sortByName } from '@/lib/names';
import { isAdmin } from '@/lib/roles';
import { joinDetails } from '@/lib/text';

import { ContactSheet } from './contact-sheet';

function CallButton({ contact: { name, phone } }: { contact: MedicalContact }): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const callPhoneNumber = usePhoneCall();
  const CallControl = isCompact ? IconButton : Button;
  return (
    <CallControl
      label={t('common.call')}
      aria-label={t('common.callName', { name })}
      icon="call"
      tone="primary"
      onPress={() => callPhoneNumber(phone)}
    />
  );
}

export function MedicalContacts(): ReactNode {
  const { t } = useTranslation();
  const canEdit = isAdmin(useRole());
  const contacts = sortByName(useRoster().medicalContacts);
  const [sheet, setSheet] = useState<{ contact?: MedicalContact } | null>(null);
  return (
    <>
      {contacts.length === 0 ? (
        <EmptyState
          icon="medkit-outline"
          title={t('medical.empty.title')}
          message={canEdit ? t('medical.empty.adminMessage') : t('medical.empty.message')}
        >
          {canEdit && (
            <Button label={t('medical.addContact')} icon="add" onPress={() => setSheet({})} />
          )}
        </EmptyState>
      ) : (
        <>
          <SectionHeader
            title={t('medical.contacts')}
            accessory={
              canEdit && (
                <TextButton
                  label={t('common.add')}
                  aria-label={t('medical.addContact')}
                  icon="add"
                  onPress={() => setSheet({})}
                />
              )
            }
          />
          <ListCard>
            {contacts.map((contact) => (
              <ListRow
                key={contact.id}
                title={contact.name}
                subtitle={joinDetails(contact.role, contact.phone.replaceAll(' ', '\u00a0'))}
                trailing={
                  <Row gap="xs">
                    {canEdit && (
                      <IconButton
                        label={t('medical.editName', { name: contact.name })}
                        icon="create-outline"
                        onPress={() => setSheet({ contact })}
                      />
                    )}
                    <CallButton contact={contact} />
                  </Row>
                }
                style={styles.row}
              />
            ))}
          </ListCard>
        </>
      )}
      {sheet && <ContactSheet contact={sheet.contact} onClose={() => setSheet(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
});
