import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Illustration } from '../illustrations';
import { EmptyState } from '../primitives';
import { createStyles, spacing } from '../theme';

interface RecoveryViewProps {
  title: string;
  message: string;
  onRetry: () => void;
  children?: ReactNode;
}

/** A full-screen error that needs neither the navigator nor any data. */
export function RecoveryView({ onRetry, ...props }: RecoveryViewProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        {...props}
        illustration={<Illustration scene="asleep" />}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xxxl },
}));
