import type { ReactNode } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField } from '@/components/forms/form-text-field';
import { RemoveButton } from '@/components/forms/remove-button';
import { IntegerField } from '@/components/forms/typed-fields';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Fill, Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { Caption } from '@/components/ui/text';
import { BLOCK_MINUTES_RANGE, MAX_COUNT } from '@/constants/limits';
import { useDeviceServices } from '@/hooks/use-device-services';

import type { SessionValues } from './session-values';

const DEFAULT_BLOCK_MINUTES = '15';

export function BlockFields({ form }: { form: UseFormReturn<SessionValues> }): ReactNode {
  const { t } = useTranslation();
  const { generateUuid } = useDeviceServices();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'blocks' });
  return (
    <Card>
      <SectionHeader title={t('sessions.form.blocks')} />
      {fields.length === 0 && <Caption>{t('sessions.form.blocksHint')}</Caption>}
      {fields.map((block, index) => (
        <Row key={block.id} gap="sm" style={styles.row}>
          <Fill>
            <FormTextField
              form={form}
              name={`blocks.${index}.title`}
              nextName={`blocks.${index}.minutes`}
              label={t('sessions.form.blockTitle', { number: index + 1 })}
              isRequired
            />
          </Fill>
          <View style={styles.minutes}>
            <IntegerField
              form={form}
              name={`blocks.${index}.minutes`}
              label={t('sessions.form.minutes')}
              aria-label={t('sessions.form.blockMinutes', { number: index + 1 })}
              {...BLOCK_MINUTES_RANGE}
            />
          </View>
          <RemoveButton
            label={t('sessions.form.removeBlock', { number: index + 1 })}
            disabled={block.hasStarted}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
      {fields.length < MAX_COUNT.blocks && (
        <Button
          label={t('sessions.form.addBlock')}
          icon="add"
          tone="secondary"
          isSmall
          onPress={() =>
            append({
              blockId: generateUuid(),
              title: '',
              minutes: DEFAULT_BLOCK_MINUTES,
              hasStarted: false,
            })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  minutes: { width: '24%' },
});
