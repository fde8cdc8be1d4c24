import type { ReactNode } from 'react';

import { Card } from './card';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

interface LinkCardProps {
  title: string;
  onPress: () => void;
  children: ReactNode;
}

/** A summary card that opens its subject. */
export function LinkCard({ title, onPress, children }: LinkCardProps): ReactNode {
  return (
    <Touchable onPress={onPress}>
      <Card gap="sm">
        <Row isSpread>
          <Text variant="section" color="secondaryText">
            {title}
          </Text>
          <Icon name="chevron-forward" size={16} />
        </Row>
        {children}
      </Card>
    </Touchable>
  );
}
