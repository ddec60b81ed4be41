import type { ReactElement, ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing } from '../theme';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface PickerModalProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom panel for an inline iOS wheel. It is visible while mounted. */
export function PickerModal({ title, onClose, children }: PickerModalProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <Backdrop onPress={onClose} />
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="subheading" role="heading">
            {title}
          </Text>
          <Button label="Done" variant="link" onPress={onClose} />
        </Row>
        {children}
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    marginTop: 'auto',
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  header: { paddingLeft: spacing.gutter, paddingRight: spacing.xs, paddingTop: spacing.sm },
}));
