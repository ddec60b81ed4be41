import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { useAnnouncement } from './announcements';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
}

export function Stepper({ label, value, onChange, min, max }: StepperProps): ReactElement {
  useAnnouncement(`${label}: ${value}`);
  return (
    <Row justify="space-between" wrap>
      <Text variant="bodyStrong">{label}</Text>
      <Row gap="sm" style={styles.controls}>
        <IconButton
          icon={Minus}
          variant="secondary"
          aria-label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="bodyStrong" tabular align="center" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon={Plus}
          variant="secondary"
          aria-label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { maxWidth: '100%' },
  value: { minWidth: 1.5 * sizes.touchTarget },
});
