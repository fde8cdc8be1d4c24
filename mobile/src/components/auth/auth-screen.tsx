import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/layout';
import { Logo } from '@/components/ui/logo';
import { PitchPanel } from '@/components/ui/pitch-panel';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';

/** The brand on the pitch, above a form. The brand is hidden while the keyboard is visible. */
export function AuthScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.surface }]}
    >
      <StatusBar style="light" />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <PitchPanel gap="xs" style={[styles.brand, { paddingTop: insets.top + SPACING.lg }]}>
          {!isKeyboardVisible && (
            <Column gap="xs" style={styles.mark}>
              <Logo size={104} background="onPitch" foreground="pitchStart" />
              <Text variant="wordmark" color="onPitch" style={styles.wordmark}>
                {t('common.appName')}
              </Text>
              <Text color="pitchCaption" isCentered>
                {t('auth.tagline')}
              </Text>
            </Column>
          )}
        </PitchPanel>
        <Column
          style={[
            styles.form,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.lg },
          ]}
        >
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  brand: { flexGrow: 1, justifyContent: 'center', paddingBottom: RADIUS.sheet, borderRadius: 0 },
  mark: { alignItems: 'center', paddingBottom: SPACING.xl },
  wordmark: { paddingHorizontal: SPACING.sm },
  form: {
    marginTop: -RADIUS.sheet,
    padding: 20,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
});
