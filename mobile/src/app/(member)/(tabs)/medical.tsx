import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HealthNotes } from '@/components/medical/health-notes';
import { MedicalContacts } from '@/components/medical/medical-contacts';
import { TabScreen } from '@/components/shell/screens';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { RefreshableContent } from '@/components/ui/scroll-content';
import { Caption } from '@/components/ui/text';
import { useRole } from '@/hooks/use-division-data';
import { isStaff } from '@/lib/roles';

export default function MedicalRoute(): ReactNode {
  const { t } = useTranslation();
  const role = useRole();
  return (
    <TabScreen>
      <RefreshableContent>
        <MedicalContacts />
        {isStaff(role) && <HealthNotes />}
        <Row gap="xs" style={styles.footnote}>
          <Icon name="cloud-done-outline" size={18} />
          <Caption>{t('medical.savedOffline')}</Caption>
        </Row>
      </RefreshableContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  footnote: { justifyContent: 'center' },
});
