import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '../theme';
import { IconButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
}: StepperProps): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <Text variant="bodyStrong">{label}</Text>
      <Row gap="sm" style={styles.controls}>
        <IconButton
          icon={Minus}
          variant="secondary"
          aria-label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text variant="bodyStrong" tabular align="center" aria-live="polite" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon={Plus}
          variant="secondary"
          aria-label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { maxWidth: '100%' },
  value: { minWidth: 1.5 * sizes.touchTarget },
});
