import { useMemo, type ReactElement } from 'react';

import { getSupply } from '../../../domain/doses/supply';
import { getCurrentSchedule, type Medication } from '../../../domain/medications/medication';
import { isLowStock } from '../../../domain/medications/stock';
import { describeSupply, formatStock } from '../../../domain/medications/supplyText';
import { useFormatter, useHouseholdData, useNowMs, useTimeZone } from '../../hooks';
import { ProgressBar, Row, Stack, Text } from '../../primitives';

interface StockLevelProps {
  medication: Medication;
  supplyText: string | null;
  isLarge?: boolean;
}

/** Returns `12 days left`, or null when the supply is unknown. */
export function useSupplyText(medication: Medication): string | null {
  const data = useHouseholdData();
  const nowMs = useNowMs();
  const timeZone = useTimeZone();
  return useMemo(
    () => describeSupply(getSupply(data, medication, nowMs, timeZone)),
    [data, medication, nowMs, timeZone],
  );
}

/** The stock, its bar and the days left. It renders nothing when no stock is tracked. */
export function StockLevel({ medication, supplyText, isLarge }: StockLevelProps): ReactElement | null {
  const formatter = useFormatter();
  const { stockCount, stockCapacity } = medication;
  if (stockCount === null) return null;

  const isLow = isLowStock(medication);
  const stockText = formatStock(stockCount, getCurrentSchedule(medication), formatter);
  return (
    <Stack gap="sm">
      <Row justify="space-between" align="baseline" gap="xs" wrap>
        <Text variant={isLarge ? 'heading' : 'secondary'} tabular>
          {stockText} in stock
        </Text>
        <Text variant="secondaryStrong" color={isLow ? 'warning' : 'text'} tabular>
          {[isLow && 'Low', supplyText].filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <ProgressBar fraction={stockCapacity ? stockCount / stockCapacity : 0} tone={isLow ? 'warning' : 'accent'} />
    </Stack>
  );
}
