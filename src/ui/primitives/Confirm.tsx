import { createContext, useCallback, useContext, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { createStyles, radii, sizes, spacing, useIsTextLarge } from '../theme';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { MountAnimation } from './MountAnimation';
import { Divider, Stack } from './Stack';
import { Text } from './Text';
import { TouchBlocker } from './TouchBlocker';

const MAX_DIALOG_WIDTH = 380;

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>((nextOptions) => {
    resolveRef.current?.(false);
    Keyboard.dismiss();
    setOptions(nextOptions);
    return new Promise((resolve) => {
      resolveRef.current = resolve;
    });
  }, []);

  const closeDialog = (isConfirmed: boolean): void => {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  };

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && <ConfirmDialog {...options} onClose={closeDialog} />}
    </ConfirmContext>
  );
}

/** Returns a stable function that asks a question. It resolves to false on cancel, or when another replaces it. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) throw new Error('useConfirm must be called under ConfirmProvider');
  return confirm;
}

function ConfirmDialog(props: ConfirmOptions & { onClose: (isConfirmed: boolean) => void }): ReactElement {
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, onClose } = props;
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const cancel = (): void => onClose(false);

  // The backdrop ignores presses: the second half of a double tap would dismiss the question unread.
  const dialog = (
    <View style={styles.container}>
      <Backdrop />
      <MountAnimation
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={cancel}
        style={styles.dialog}
      >
        <ScrollView bounces={false} persistentScrollbar contentContainerStyle={styles.content}>
          <Text variant="subheading" role="heading">
            {title}
          </Text>
          <Text color="textSubtle">{message}</Text>
        </ScrollView>
        {isTextLarge && <Divider />}
        <Stack gap="sm" style={styles.actions}>
          <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={() => onClose(true)} />
          <Button label={cancelLabel} variant="secondary" onPress={cancel} />
        </Stack>
        <TouchBlocker />
      </MountAnimation>
    </View>
  );

  // iOS cannot present a Modal from the root view controller while a modal route is open.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{dialog}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={cancel}>
      {dialog}
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: MAX_DIALOG_WIDTH,
    maxHeight: '85%',
    borderRadius: radii.sheet,
    borderWidth: sizes.outline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  // Outside the scroll view, so that a long message in large text cannot hide the answers.
  actions: { padding: spacing.xl, paddingTop: spacing.md },
}));
