import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { useController, useFormState } from 'react-hook-form';

import { getStockUseText, parseMedicationValues } from '../../../../domain/forms/medicationForm';
import { getDoseUnit, getReferenceAmount } from '../../../../domain/forms/medicationValues';
import { formatStock, getStockUnitLabel } from '../../../../domain/medications/supplyText';
import { useFormatter, usePlan } from '../../../hooks';
import { Collapsible, FormTextField, TextField } from '../../../primitives';
import { ErrorAnchor } from './ErrorAnchor';
import { useMedicationForm } from './useMedicationForm';

export function StockCard(): ReactElement {
  const { control, values } = useMedicationForm();
  const { errors } = useFormState({ control });
  const { field: stockUse } = useController({ control, name: 'stockUse' });
  const formatter = useFormatter();
  const { hasRefillAlerts } = usePlan();
  const { decimalSeparator } = formatter.locale;
  const { fields, schedule } = parseMedicationValues(values, decimalSeparator);
  const doseAmount = getReferenceAmount(values);
  const suffix = getStockUnitLabel(schedule, formatter);
  const isTaper = values.repeat === 'taper';

  return (
    <Collapsible
      title="Stock"
      icon={Package}
      summary={
        fields.stockCount === null ? 'Not tracked' : `${formatStock(fields.stockCount, schedule, formatter)} in stock`
      }
      forceExpanded={!!(errors.stockCount ?? errors.stockUse ?? errors.refillThreshold)}
    >
      <ErrorAnchor fieldNames={['stockCount']}>
        <FormTextField
          control={control}
          name="stockCount"
          label="In stock now"
          suffix={suffix}
          keypad="fraction"
          hint="Each given dose counts down from this."
        />
      </ErrorAnchor>
      <ErrorAnchor fieldNames={['stockUse']}>
        <TextField
          label={isTaper ? 'Stock used per dose in phase 1' : 'Stock used per dose'}
          value={getStockUseText(values, decimalSeparator)}
          onChangeText={(text) => stockUse.onChange({ text, doseAmount, doseUnit: getDoseUnit(values) })}
          placeholder={doseAmount}
          keypad="fraction"
          error={errors.stockUse?.message}
          hint="The dose amount, unless you count stock differently, such as tablets for a dose in mg."
        />
      </ErrorAnchor>
      <ErrorAnchor fieldNames={['refillThreshold']}>
        <FormTextField
          control={control}
          name="refillThreshold"
          label="Refill level"
          suffix={suffix}
          keypad="fraction"
          hint={
            hasRefillAlerts
              ? 'Everyone gets one alert when the stock falls to this.'
              : 'The stock is marked low at this level. Refill alerts need the Pro plan.'
          }
        />
      </ErrorAnchor>
    </Collapsible>
  );
}
