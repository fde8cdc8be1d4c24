import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { STACK_OPTIONS } from '@/components/shell/stack-options';
import { TabBar } from '@/components/shell/tab-bar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={STACK_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
