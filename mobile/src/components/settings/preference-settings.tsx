import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateAccount } from '@/api/account';
import type { Language } from '@/api/schema';
import { Card } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { PillTabs } from '@/components/ui/pill-tabs';
import { SectionHeader } from '@/components/ui/section-header';
import { useShowError } from '@/hooks/use-error-message';
import { useLanguage } from '@/hooks/use-language';
import { useRuntime, useRuntimeState } from '@/hooks/use-runtime';

// Each language is named in itself.
const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function PreferenceSettings(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const language = useLanguage();
  const appearance = useRuntimeState((state) => state.preferences.appearance);
  const updateAccount = useUpdateAccount();
  const showError = useShowError();

  function changeLanguage(nextLanguage: Language): void {
    runtime.updatePreferences({ language: nextLanguage }).catch(showError);
    updateAccount.mutate({ language: nextLanguage });
  }

  return (
    <>
      <SectionHeader title={t('settings.preferences')} />
      <Card>
        <Field
          label={t('settings.language')}
          hint={updateAccount.isError ? t('settings.emailLanguageUnchanged') : undefined}
        >
          <PillTabs options={LANGUAGE_OPTIONS} value={language} onChange={changeLanguage} />
        </Field>
        <Field label={t('settings.appearance')}>
          <PillTabs
            options={APPEARANCES.map((value) => ({
              value,
              label: t(`settings.appearances.${value}`),
            }))}
            value={appearance}
            onChange={(value) =>
              void runtime.updatePreferences({ appearance: value }).catch(showError)
            }
          />
        </Field>
      </Card>
    </>
  );
}
