import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_HEIGHT, RADIUS } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';

import { Column } from './layout';
import { Caption } from './text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A form control with its label above and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  useAnnouncement(error);
  return (
    <Column gap="xs">
      <Caption>{label}</Caption>
      {children}
      {error ? (
        <Caption role="alert" variant="captionStrong" color="danger">
          {error}
        </Caption>
      ) : null}
      {!error && hint ? <Caption>{hint}</Caption> : null}
    </Column>
  );
}

/** A Field whose control sits in a bordered box. */
export function OutlinedField({
  isFocused = false,
  children,
  ...fieldProps
}: FieldProps & { isFocused?: boolean; children: ReactNode }): ReactNode {
  const colors = useColors();
  const validBorderColor = isFocused ? colors.primary : colors.controlBorder;
  const borderColor = fieldProps.error ? colors.danger : validBorderColor;
  return (
    <Field {...fieldProps}>
      <View style={[styles.box, { backgroundColor: colors.surface, borderColor }]}>{children}</View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT.field,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
});
