import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing } from '../theme';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { MountAnimation } from './MountAnimation';
import { Row } from './Stack';
import { Text } from './Text';

export interface BottomPanelProps {
  title: string;
  onDone: () => void;
  /** Adds a Cancel button. Without it, a press on the backdrop calls `onDone`. */
  onCancel?: () => void;
  children: ReactNode;
}

/** A modal panel at the bottom of its parent, for a picker that the system draws inline. */
export function BottomPanel({ title, onDone, onCancel, children }: BottomPanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
      <Backdrop onPress={onCancel ?? onDone} />
      <MountAnimation
        animation="slide"
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onCancel ?? onDone}
        style={[styles.panel, { paddingBottom: insets.bottom }]}
      >
        <Row gap="none" style={styles.header}>
          <Text variant="subheading" role="heading" style={styles.title}>
            {title}
          </Text>
          {onCancel && <Button label="Cancel" variant="quiet" onPress={onCancel} />}
          <Button label="Done" variant="link" onPress={onDone} />
        </Row>
        {children}
      </MountAnimation>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.xs, paddingTop: spacing.sm },
  title: { flex: 1 },
}));
