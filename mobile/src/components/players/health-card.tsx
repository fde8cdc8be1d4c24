import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { HealthRecord } from '@/api/schema';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Icon } from '@/components/ui/icon';
import { LabelledValue } from '@/components/ui/labelled-value';
import { Fill, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { SectionHeader } from '@/components/ui/section-header';
import { Caption, Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useAreHealthRecordsExpired, useRoster } from '@/hooks/use-division-data';
import { useFormatter } from '@/hooks/use-formatter';
import { useMemberName } from '@/hooks/use-member-name';
import { findByPlayerId } from '@/lib/collections';
import { formatBloodType } from '@/lib/roster';

export function HealthUnavailableNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      tone="warning"
      title={t('players.health.unavailable')}
      message={t('players.health.unavailableReason')}
    />
  );
}

function AllergyAlert({ allergies }: { allergies: string }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row accessible style={[styles.alert, { backgroundColor: colors.dangerSurface }]}>
      <Icon name="warning" size={22} color="danger" />
      <Fill>
        <Caption color="danger">{t('players.health.allergies')}</Caption>
        <Text variant="bodyStrong" color="danger">
          {allergies}
        </Text>
      </Fill>
    </Row>
  );
}

function HealthValues({ record }: { record: HealthRecord | undefined }): ReactNode {
  const { t } = useTranslation();
  const { formatDayAndMonth } = useFormatter();
  const getName = useMemberName();
  if (record === undefined)
    return <Caption variant="dense">{t('players.health.noRecord')}</Caption>;

  const notRecorded = t('players.health.notRecorded');
  return (
    <>
      {record.allergies ? (
        <AllergyAlert allergies={record.allergies} />
      ) : (
        <LabelledValue label={t('players.health.allergies')} value={notRecorded} />
      )}
      <LabelledValue
        label={t('players.health.medications')}
        value={record.medications || notRecorded}
      />
      <Row style={styles.columns}>
        <Fill>
          <LabelledValue
            label={t('players.health.bloodType')}
            value={formatBloodType(record.bloodType) ?? t('players.health.unknown')}
          />
        </Fill>
        <Fill>
          <LabelledValue
            label={t('players.health.coverage')}
            value={`${record.coverage} ${record.coverageNumber}`.trim() || notRecorded}
          />
        </Fill>
      </Row>
      <Caption>
        {t('players.health.updated', {
          date: formatDayAndMonth(record.updatedAt),
          name: getName(record.updatedBy),
        })}
      </Caption>
    </>
  );
}

export function StaffOnlyHealthHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionHeader
      title={t('players.health.title')}
      accessory={<Chip label={t('players.health.staffOnly')} icon="lock-closed" />}
    />
  );
}

export function HealthCard({ playerId }: { playerId: string }): ReactNode {
  const record = findByPlayerId(useRoster().healthRecords, playerId);
  const isExpired = useAreHealthRecordsExpired();
  return (
    <Card>
      <StaffOnlyHealthHeader />
      {isExpired ? <HealthUnavailableNotice /> : <HealthValues record={record} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  alert: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.field },
  columns: { alignItems: 'flex-start' },
});
