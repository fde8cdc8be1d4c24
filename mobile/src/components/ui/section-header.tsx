import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';

import { Row } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  title: string;
  count?: number;
  accessory?: ReactNode;
}

export function SectionHeader({ title, count, accessory }: SectionHeaderProps): ReactNode {
  return (
    <Row isSpread>
      <Text role="heading" variant="section" color="secondaryText" style={styles.title}>
        {count === undefined ? title : `${title} · ${count}`}
      </Text>
      <View style={styles.accessory}>{accessory}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  // A button keeps its full touch target without making the header taller.
  accessory: { maxWidth: '65%', marginVertical: -SPACING.sm },
});
