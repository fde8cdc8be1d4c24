import type { ReactNode } from 'react';

import { Icon } from './icon';
import { ListRow, type ListRowProps } from './list-row';

export function CheckboxRow({
  isChecked,
  ...rowProps
}: ListRowProps & { isChecked: boolean }): ReactNode {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      hasChevron={false}
      leading={
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          size={26}
          color={isChecked ? 'primary' : 'controlBorder'}
        />
      }
      {...rowProps}
    />
  );
}
