import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from './stack-options';

/** The layout of a tab whose detail screens keep the tab bar. */
export function TabStack(): ReactNode {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
