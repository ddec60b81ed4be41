import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, sizes, spacing, useIsTextLarge } from '../theme';
import { Backdrop } from './Backdrop';
import { BodyScrollView } from './BodyScrollView';
import { IconButton } from './Button';
import { MountAnimation } from './MountAnimation';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { ToastOutlet } from './Toast';
import { TouchBlocker } from './TouchBlocker';

const DISMISS_DISTANCE = 96;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** An avatar or icon before the title. */
  leading?: ReactNode;
  /** Stays under the body and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A second call during the closing animation, as by a double tap, does not close the route underneath. */
export function useCloseSheet(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}

/** The layout of a transparent modal route: a bottom panel as tall as its content, which scrolls when it overflows. */
export function Sheet({ title, subtitle, leading, footer, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) closeSheet();
    });

  // Large text would make a fixed title fill the sheet, so it scrolls with the body.
  const isTextLarge = useIsTextLarge();
  const titleText = (
    <Stack gap="none">
      <Text variant="subheading" role="heading" fullWidth={isTextLarge}>
        {title}
      </Text>
      {!!subtitle && <Text variant="secondary">{subtitle}</Text>}
    </Stack>
  );

  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.container}>
      <Backdrop onPress={closeSheet} />
      <View style={[styles.spacer, { minHeight: insets.top + spacing.xl }]} />
      <Animated.View style={[styles.dragContainer, dragStyle]}>
        <MountAnimation
          animation="slide"
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={closeSheet}
          style={[styles.panel, { paddingBottom: insets.bottom }]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <Row style={styles.titleArea}>
                {leading}
                {!isTextLarge && <Stack flex>{titleText}</Stack>}
              </Row>
            </View>
          </GestureDetector>
          <View style={styles.closeButton}>
            <IconButton icon={X} aria-label="Close" onPress={closeSheet} />
          </View>
          <BodyScrollView style={styles.body} contentContainerStyle={styles.content}>
            {isTextLarge && titleText}
            {children}
          </BodyScrollView>
          {!!footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </MountAnimation>
      </Animated.View>
      <View style={[styles.toastAnchor, { top: insets.top }]}>
        <ToastOutlet />
      </View>
      <TouchBlocker />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  container: { flex: 1 },
  spacer: { flexGrow: 1, pointerEvents: 'none' },
  // The toast goes to the top of the screen, where it covers none of the sheet's buttons.
  toastAnchor: { position: 'absolute', left: 0, right: 0, height: 2 * sizes.touchTarget, pointerEvents: 'box-none' },
  dragContainer: { flexShrink: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderWidth: sizes.outline,
    borderBottomWidth: 0,
    borderColor: colors.outline,
  },
  handle: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: tones.neutral.border,
  },
  header: { paddingBottom: spacing.sm },
  titleArea: {
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.gutter,
    paddingRight: sizes.touchTarget + spacing.sm,
  },
  closeButton: { position: 'absolute', top: spacing.gutter, right: spacing.sm },
  body: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  footer: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderTopWidth: sizes.outline,
    borderTopColor: colors.outline,
  },
}));
