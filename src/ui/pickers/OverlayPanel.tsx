import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { AppClient } from '../../data/appClient';
import { Appear, Button, Row, Text } from '../primitives';
import { Backdrop } from '../primitives/Backdrop';
import { createStyles, radii, spacing, ThemeProvider } from '../theme';

interface PanelProps {
  title: string;
  onDone: () => void;
  /** Adds a Cancel button. Without it, a press on the backdrop calls `onDone`. */
  onCancel?: () => void;
  children: ReactNode;
}

function Panel({ title, onDone, onCancel, children }: PanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.xl }]}>
      <Backdrop onPress={onCancel ?? onDone} />
      <Appear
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
      </Appear>
    </View>
  );
}

/** A bottom panel that is rendered beside `App`, and so brings its own theme and safe-area providers. */
export function OverlayPanel({ client, ...panelProps }: PanelProps & { client: AppClient }): ReactElement {
  const appearance = useStore(client.store, (state) => state.preferences.appearance);
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={[overlayStyles.overlay, { width, height }]}>
      <ThemeProvider appearance={appearance}>
        <Panel {...panelProps} />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const overlayStyles = StyleSheet.create({ overlay: { position: 'absolute', right: 0, bottom: 0, overflow: 'hidden' } });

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
