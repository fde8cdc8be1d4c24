import type { ReactNode } from 'react';
import { Switch } from 'react-native';

import { useColors } from '@/hooks/use-colors';

import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  disabled,
  onChange,
}: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          hitSlop={10}
          trackColor={{ false: colors.controlBorder, true: colors.primary }}
          thumbColor={colors.onPitch}
        />
      }
    />
  );
}
