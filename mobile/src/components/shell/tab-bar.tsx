import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { TAB_ROLE, Touchable } from '@/components/ui/touchable';
import { SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useRole } from '@/hooks/use-division-data';
import { isStaff } from '@/lib/roles';

const TABS = [
  { name: 'index', icon: 'home' },
  { name: 'sessions', icon: 'calendar' },
  { name: 'players', icon: 'people' },
  { name: 'tours', icon: 'bus' },
  { name: 'medical', icon: 'medkit' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const role = useRole();

  function selectTab(name: string): void {
    // The event lets the tab's stack return to its first screen.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderColor: colors.border,
        },
      ]}
    >
      {TABS.filter(({ name }) => name !== 'players' || isStaff(role)).map(({ name, icon }) => {
        const isActive = state.routes[state.index]?.name === name;
        const color = isActive ? 'primary' : 'secondaryText';
        return (
          <Touchable
            key={name}
            role={TAB_ROLE}
            aria-selected={isActive}
            onPress={() => selectTab(name)}
            style={styles.tab}
          >
            <Icon name={isActive ? icon : `${icon}-outline`} size={25} color={color} />
            <Text
              variant={isActive ? 'chip' : 'small'}
              color={color}
              maxFontSizeMultiplier={1.15}
              style={styles.label}
            >
              {t(`common.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingHorizontal: SPACING.xs, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  label: { lineHeight: 16 },
});
