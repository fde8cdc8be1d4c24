import { useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTROL_HEIGHT, RADIUS, SPACING } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

import { IconButton } from './icon-button';
import { Column } from './layout';
import { TitleBlock, type TitleBlockProps } from './title-block';

const ENTRY_OFFSET = 120;
const DISMISS_DISTANCE = 80;
// Reanimated skips the animation when the system asks for reduced motion.
const SLIDE_CONFIG = { duration: 160 };

export interface SheetProps extends Omit<TitleBlockProps, 'trailing'> {
  onShow?: () => void;
  onClose: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open while mounted. iOS cannot present one Modal while another closes. */
export function Sheet({ onShow, onClose, footer, children, ...titleProps }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // A link or a notification can open another screen, which the Modal would otherwise cover.
  const isFocused = useIsFocused();
  const offset = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SLIDE_CONFIG)), [offset]);

  const dismissGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.md)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SLIDE_CONFIG));
      if (translationY > DISMISS_DISTANCE) onClose();
    });

  return (
    <Modal
      visible={isFocused}
      onShow={onShow}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={titleProps.title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.scrim }]}>
        <KeyboardAvoidingView behavior="padding" style={styles.root}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={[styles.backdrop, { minHeight: insets.top + CONTROL_HEIGHT.button }]}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACING.xs },
              slideStyle,
            ]}
          >
            <GestureDetector gesture={dismissGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={[styles.handle, { backgroundColor: colors.controlBorder }]} />
                <TitleBlock
                  {...titleProps}
                  trailing={<IconButton label={t('common.close')} icon="close" onPress={onClose} />}
                />
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer ? (
              <Column gap="sm" style={[styles.footer, { borderColor: colors.border }]}>
                {footer}
              </Column>
            ) : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { flexGrow: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { gap: SPACING.sm, padding: SPACING.sm, paddingLeft: SPACING.lg },
  handle: { alignSelf: 'center', width: 38, height: 5, borderRadius: RADIUS.pill, opacity: 0.5 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderTopWidth: 1 },
});
