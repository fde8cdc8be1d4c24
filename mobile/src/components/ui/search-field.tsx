import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MAX_LENGTH } from '@/constants/limits';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { EmptyState } from './empty-state';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { Row } from './layout';
import { ThemedInput } from './text-field';

interface SearchFieldProps {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, autoFocus, onChange }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Row gap="sm" style={[styles.field, { backgroundColor: colors.mutedSurface }]}>
      <Icon name="search" size={18} />
      <ThemedInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        autoCapitalize="words"
        maxLength={MAX_LENGTH.name}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          label={t('common.clearSearch')}
          icon="close-circle"
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

export function NoMatches({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search"
      title={t('common.noMatches.title')}
      message={t('common.noMatches.message', { query })}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingLeft: SPACING.lg, borderRadius: RADIUS.pill },
  input: { minHeight: CONTROL_HEIGHT.minimum },
});
