import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import type { ReactElement } from 'react';

import { getCurrentSchedule, getMedicationStatus, type Medication } from '../../../domain/medications/medication';
import { isLowStock } from '../../../domain/medications/stock';
import { formatStock } from '../../../domain/medications/supplyText';
import { useCanEdit, useFormatter, usePlan, useToday } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { Button, Card, Section, Text } from '../../primitives';
import { StockLevel, useSupplyText } from './StockLevel';

export function StockSection({ medication }: { medication: Medication }): ReactElement | null {
  const navigation = useNavigation<RootNavigation>();
  const formatter = useFormatter();
  const canEdit = useCanEdit();
  const { hasRefillAlerts } = usePlan();
  const supplyText = useSupplyText(medication);
  const { stockCount, refillThreshold } = medication;
  const isTracked = stockCount !== null;
  const isActive = getMedicationStatus(medication, useToday()) === 'active';
  if (!isTracked && !(canEdit && isActive)) return null;

  return (
    <Section title="Stock">
      <Card>
        <StockLevel medication={medication} supplyText={supplyText} isLarge />
        {!isTracked && <Text color="textSubtle">Add what you have at home to see how long it will last.</Text>}
        {refillThreshold !== null && (
          <Text variant="secondary">
            {hasRefillAlerts ? 'Refill alert at ' : 'Marked low at '}
            {formatStock(refillThreshold, getCurrentSchedule(medication), formatter)}
          </Text>
        )}
        {canEdit && (
          <Button
            label={isTracked ? 'Record a refill' : 'Add stock'}
            icon={PackagePlus}
            variant={isLowStock(medication) ? 'primary' : 'tinted'}
            onPress={() => navigation.navigate('Refill', { medicationId: medication.id })}
          />
        )}
        {isTracked && !hasRefillAlerts && (
          <Button
            label="Get refill alerts with Pro"
            icon={Lock}
            variant="link"
            onPress={() => navigation.navigate('Plans', { restriction: 'refillAlerts' })}
          />
        )}
      </Card>
    </Section>
  );
}
