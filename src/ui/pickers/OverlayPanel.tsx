import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { AppClient } from '../../data/appClient';
import { BottomPanel, type BottomPanelProps } from '../primitives';
import { ThemeProvider } from '../theme';

/** A bottom panel that is rendered beside `App`, and so brings its own theme and safe-area providers. */
export function OverlayPanel({ client, ...panelProps }: BottomPanelProps & { client: AppClient }): ReactElement {
  const appearance = useStore(client.store, (state) => state.preferences.appearance);
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={[styles.overlay, { width, height }]}>
      <ThemeProvider appearance={appearance}>
        <BottomPanel {...panelProps} />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', right: 0, bottom: 0, overflow: 'hidden' } });
