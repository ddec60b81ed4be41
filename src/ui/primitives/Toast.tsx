import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  createContext,
  startTransition,
  useCallback,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

import { createStyles, MAX_FIXED_FONT_SCALE, radii, sizes, spacing } from '../theme';
import { announceMessage } from './announcements';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { MountAnimation } from './MountAnimation';
import { Text } from './Text';
import { TouchBlocker } from './TouchBlocker';

const TOAST_DURATION_MS = 4000;
const ACTIONABLE_TOAST_DURATION_MS = 8000;

interface Toast {
  message: string;
  tone?: 'success' | 'danger';
  action?: ButtonAction;
}

/** Replaces the visible toast. `null` hides it. */
type ShowToast = (toast: Toast | null) => void;

const ToastContext = createContext<Toast | null>(null);
const ShowToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((nextToast) => {
    // The result of the action paints first.
    startTransition(() => setToast(nextToast));
    if (nextToast) announceMessage(nextToast.message);
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const durationMs = toast.action || toast.tone === 'danger' ? ACTIONABLE_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ShowToastContext value={showToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ShowToastContext>
  );
}

/** Returns a stable function that shows a message and announces it to screen readers. */
export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast must be called under ToastProvider');
  return showToast;
}

/**
 * Draws the toast at the bottom of its parent while the route is focused. Each layout has its own outlet, so that the
 * toast clears that layout's footer or tab bar and is not covered by a native modal.
 */
export function ToastOutlet({ bottomInset = 0 }: { bottomInset?: number }): ReactElement | null {
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const showToast = useToast();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;

  const { message, tone = 'success', action } = toast;
  return (
    <View style={[styles.outlet, { bottom: bottomInset + spacing.md }]}>
      <MountAnimation key={message} animation="slide" role="status" style={styles.toast}>
        <Icon icon={tone === 'success' ? CircleCheck : CircleAlert} color={tone} />
        <Text maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          />
        )}
        <TouchBlocker />
      </MountAnimation>
    </View>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  outlet: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.outline,
    borderColor: tones.neutral.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 6px 20px -8px ${colors.scrim}`,
  },
  message: { flex: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.md },
}));
