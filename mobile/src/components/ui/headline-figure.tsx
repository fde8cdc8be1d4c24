import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from './layout';
import { SectionHeader } from './section-header';
import { Caption, Text } from './text';

export function HeadlineFigure({
  title,
  figure,
  caption,
}: {
  title: string;
  figure: string;
  caption: string;
}): ReactNode {
  return (
    <Column gap="xs">
      <SectionHeader title={title} />
      <Row gap="xs" canWrap accessible style={styles.row}>
        <Text variant="hero" style={styles.figure}>
          {figure}
        </Text>
        <Caption>{caption}</Caption>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'baseline' },
  figure: { paddingRight: 4 },
});
