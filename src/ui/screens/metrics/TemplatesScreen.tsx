import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { CONDITION_METRICS } from '../../../domain/metrics/metric';
import { CONDITION_LABELS, getMetricTitle } from '../../../domain/metrics/metricText';
import { type Condition, conditionSchema, type Pet } from '../../../domain/pet';
import { OfflineEditBanner } from '../../components';
import { useAction, useCanEdit, useClient, usePlan } from '../../hooks';
import type { RootNavigation, ScreenProps } from '../../navigation/routes';
import { Badge, Banner, Button, Card, IconBadge, Row, Screen, Text, useToast } from '../../primitives';
import { RESTRICTION_TEXTS } from '../../text';
import { createStyles } from '../../theme';
import { PetGuard } from '../history/PetGuard';
import { CONDITION_ICONS, METRIC_ICONS } from './metricIcons';

function TemplateCard({ pet, condition }: { pet: Pet; condition: Condition }): ReactElement {
  const styles = useStyles();
  const client = useClient();
  const showToast = useToast();
  const { runAction } = useAction();
  const canEdit = useCanEdit();
  const { hasConditionTemplates } = usePlan();
  const label = CONDITION_LABELS[condition];
  const isApplied = pet.conditions.includes(condition);
  const isActive = isApplied && hasConditionTemplates;
  const actionLabel = isApplied ? 'Remove' : 'Apply';

  const toggleTemplate = async (): Promise<void> => {
    const draft = { type: 'setPetCondition', petId: pet.id, condition, isEnabled: !isApplied } as const;
    if (!(await runAction(() => client.submitChange(draft)))) return;
    showToast({ message: isApplied ? `${label} removed. Its entries are kept.` : `${label} template applied` });
  };

  return (
    <Card style={isActive && styles.activeCard}>
      <Row wrap>
        <IconBadge icon={CONDITION_ICONS[condition]} tone={hasConditionTemplates ? 'accent' : 'neutral'} />
        <Text variant="subheading" role="heading" fullWidth style={styles.title}>
          {label}
        </Text>
        {isActive && <Badge label="Applied" icon={Check} />}
        {isApplied && !isActive && <Badge label="Paused" tone="neutral" icon={Lock} />}
      </Row>
      <Row gap="sm" wrap>
        {CONDITION_METRICS[condition].map((type) => (
          <Badge key={type} label={getMetricTitle(type)} icon={METRIC_ICONS[type]} tone="neutral" />
        ))}
      </Row>
      {canEdit && (isApplied || hasConditionTemplates) && (
        <Button
          label={actionLabel}
          aria-label={`${actionLabel} ${label}`}
          variant={isApplied ? 'secondary' : 'tinted'}
          onPress={toggleTemplate}
        />
      )}
    </Card>
  );
}

function TemplatesContent({ pet }: { pet: Pet }): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const canEdit = useCanEdit();
  const { hasConditionTemplates } = usePlan();
  const openPlans = (): void => navigation.navigate('Plans', { restriction: 'conditionTemplates' });

  return (
    <Screen
      title="Condition templates"
      subtitle={pet.name}
      gap="md"
      footer={!hasConditionTemplates && <Button label="See plans" onPress={openPlans} />}
    >
      {!hasConditionTemplates && <Banner icon={Lock} {...RESTRICTION_TEXTS.conditionTemplates} />}
      {hasConditionTemplates && canEdit && (
        <>
          <Text color="textSubtle">
            Apply a template to track what vets often ask about. Removing one keeps its entries.
          </Text>
          <OfflineEditBanner />
        </>
      )}
      {hasConditionTemplates && !canEdit && (
        <Banner
          tone="neutral"
          icon={Lock}
          title="View only"
          message="Ask the household's owner to change templates. You can still log every metric they add."
        />
      )}
      {conditionSchema.options.map((condition) => (
        <TemplateCard key={condition} pet={pet} condition={condition} />
      ))}
    </Screen>
  );
}

export function TemplatesScreen({ route }: ScreenProps<'Templates'>): ReactElement {
  return (
    <PetGuard petId={route.params.petId} title="Condition templates">
      {(pet) => <TemplatesContent pet={pet} />}
    </PetGuard>
  );
}

const useStyles = createStyles(({ colors }) => ({
  activeCard: { borderColor: colors.accent },
  // Yoga never wraps a row whose only flexible child both grows and shrinks.
  title: { flexGrow: 1, flexShrink: 0 },
}));
