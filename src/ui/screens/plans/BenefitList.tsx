import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Stack, Text } from '../../primitives';
import type { Benefit } from './planSummary';

export function BenefitList({ benefits }: { benefits: Benefit[] }): ReactElement {
  return (
    <Stack gap="sm" role="list">
      {benefits.map(({ label, isIncluded }) => (
        <Row key={label} role="listitem" accessible aria-label={isIncluded ? label : `Not included: ${label}`}>
          <Icon icon={isIncluded ? Check : Minus} color={isIncluded ? 'accent' : 'textSubtle'} />
          <Text color={isIncluded ? 'text' : 'textSubtle'} style={!isIncluded && styles.excluded}>
            {label}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  excluded: { textDecorationLine: 'line-through' },
});
