import type { ReactNode } from 'react';

import { useIsCompact } from '@/hooks/use-is-compact';

import { Fill, Row } from './layout';
import { Caption, Text } from './text';

export interface TitleBlockProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TitleBlock({ title, subtitle, leading, trailing }: TitleBlockProps): ReactNode {
  const isCompact = useIsCompact();
  return (
    <Row>
      {leading}
      <Fill>
        <Text role="heading" variant={isCompact ? 'title' : 'heading'}>
          {title}
        </Text>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Fill>
      {trailing}
    </Row>
  );
}
