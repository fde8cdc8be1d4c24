import type { ReactNode } from 'react';

import { Avatar } from './avatar';
import type { IconName } from './icon';
import { ListRow, type ListRowProps } from './list-row';

export function MenuRow({
  icon,
  isDestructive = false,
  ...rowProps
}: ListRowProps & { icon: IconName; isDestructive?: boolean }): ReactNode {
  return (
    <ListRow
      leading={<Avatar icon={icon} tone={isDestructive ? 'danger' : 'success'} />}
      titleColor={isDestructive ? 'danger' : 'text'}
      {...rowProps}
    />
  );
}
