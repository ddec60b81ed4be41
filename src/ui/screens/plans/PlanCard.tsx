import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Offer } from '../../../data/dependencies';
import type { Plan } from '../../../domain/plans';
import { Badge, Icon, Pressable, Row, Stack, Text } from '../../primitives';
import { useChoiceStyles } from '../../primitives/choice';
import { TIER_NAMES } from '../../text';
import { radii, spacing } from '../../theme';
import { summarizePlan } from './planSummary';

interface PlanCardProps {
  plan: Plan;
  offer: Offer | undefined;
  isCurrent: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({ plan, offer, isCurrent, isSelected, onSelect }: PlanCardProps): ReactElement {
  const choiceStyles = useChoiceStyles();
  const name = TIER_NAMES[plan.tier];
  const periodText = offer?.period && `a ${offer.period}`;
  const label = [name, isCurrent && 'current plan', summarizePlan(plan), offer?.priceText, periodText];

  return (
    <Pressable
      role="radio"
      aria-label={label.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[choiceStyles.option, styles.card, isSelected && choiceStyles.selected]}
    >
      <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'accent' : 'textSubtle'} />
      <Stack flex gap="none">
        <Row gap="none" justify="space-between" wrap style={styles.line}>
          <Row gap="sm" wrap style={styles.name}>
            <Text variant="subheading" color={isSelected ? 'accent' : 'text'}>
              {name}
            </Text>
            {isCurrent && <Badge label="Current plan" tone="success" />}
          </Row>
          {!!offer?.priceText && (
            <Text variant="subheading" tabular>
              {offer.priceText}
              {periodText && <Text variant="secondary"> {periodText}</Text>}
            </Text>
          )}
        </Row>
        <Text variant="secondary">{summarizePlan(plan)}</Text>
      </Stack>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.card },
  line: { columnGap: spacing.sm },
  name: { flexShrink: 1 },
});
