import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { TEXT_VARIANTS } from '@/constants/typography';

interface RemoveButtonProps {
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** Removes a row of fields. It lines up with their inputs, below their labels. */
export function RemoveButton(props: RemoveButtonProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const marginTop = TEXT_VARIANTS.caption.lineHeight * fontScale + SPACING.sm;
  return <IconButton icon="trash-outline" {...props} style={[styles.button, { marginTop }]} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginRight: -SPACING.sm },
});
