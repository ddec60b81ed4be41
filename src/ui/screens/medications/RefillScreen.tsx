import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState, type ReactElement } from 'react';

import { LIMITS } from '../../../domain/fields';
import { AMOUNT_RULE, parseNumberText } from '../../../domain/forms/numberText';
import { findLiveDocument } from '../../../domain/householdData';
import { getCurrentSchedule, type Medication } from '../../../domain/medications/medication';
import { addStock } from '../../../domain/medications/stock';
import { formatStock, getStockUnitLabel } from '../../../domain/medications/supplyText';
import { MedicationIcon, OfflineEditBanner } from '../../components';
import { useAction, useCanEdit, useClient, useFormatter, useHouseholdData, usePetColors } from '../../hooks';
import type { ScreenProps } from '../../navigation/routes';
import {
  Button,
  Card,
  EmptyState,
  SegmentedControl,
  Sheet,
  Text,
  TextField,
  useCloseSheet,
  useDiscardGuard,
  useToast,
} from '../../primitives';
import { READ_ONLY_TEXT } from '../pets/AccessBanner';
import { DeletedMedication } from './DeletedMedication';
import { StockLevel, useSupplyText } from './StockLevel';

const QUANTITY_OPTIONS = ['10', '30', '60', '100'].map((text) => ({ value: text, label: text }));

function RefillForm({ medication, petName }: { medication: Medication; petName?: string }): ReactElement {
  const closeSheet = useCloseSheet();
  const client = useClient();
  const formatter = useFormatter();
  const showToast = useToast();
  const petColors = usePetColors(medication.petId);
  const { runAction, isRunning } = useAction();
  const [quantityText, setQuantityText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const allowLeave = useDiscardGuard(quantityText.trim() !== '');

  // The stock at the time of saving, so that the preview does not add the refill again while the sheet closes.
  const [savedMedication, setSavedMedication] = useState<Medication | null>(null);
  const baseMedication = savedMedication ?? medication;
  const schedule = getCurrentSchedule(medication);
  const max = LIMITS.quantity - Math.ceil(medication.stockCount ?? 0);
  const rule = { ...AMOUNT_RULE, max, emptyMessage: 'Enter how much you are adding.' };
  const result = parseNumberText(quantityText, rule, formatter.locale.decimalSeparator);
  const quantity = 'value' in result ? result.value : null;
  const previewMedication = useMemo(() => {
    if (quantity === null) return baseMedication;
    const stockCount = addStock(baseMedication.stockCount ?? 0, quantity);
    return { ...baseMedication, stockCount, stockCapacity: stockCount };
  }, [baseMedication, quantity]);
  const supplyText = useSupplyText(previewMedication);

  const saveRefill = async (): Promise<void> => {
    setIsSubmitted(true);
    if (quantity === null || savedMedication) return;
    setSavedMedication(medication);
    const medicationId = medication.id;
    if (!(await runAction(() => client.submitChange({ type: 'refillMedication', medicationId, quantity })))) {
      setSavedMedication(null);
      return;
    }
    allowLeave();
    closeSheet();
    showToast({ message: `Added ${formatStock(quantity, schedule, formatter)} to ${medication.name}` });
  };

  return (
    <Sheet
      title={`Refill ${medication.name}`}
      subtitle={`For ${petName}`}
      leading={<MedicationIcon form={medication.form} tone={petColors} />}
      footer={<Button label="Add to stock" loading={isRunning} onPress={saveRefill} />}
    >
      <TextField
        label="Quantity added"
        value={quantityText}
        onChangeText={setQuantityText}
        suffix={getStockUnitLabel(schedule, formatter)}
        keypad="fraction"
        error={isSubmitted && 'message' in result ? result.message : undefined}
      />
      <SegmentedControl
        aria-label="Common quantities"
        options={QUANTITY_OPTIONS}
        value={quantityText}
        onChange={setQuantityText}
      />
      {previewMedication.stockCount !== null && (
        <Card gap="sm">
          <Text variant="label" color="textSubtle">
            {quantity === null ? 'Now' : 'After this refill'}
          </Text>
          <StockLevel medication={previewMedication} supplyText={supplyText} isLarge />
        </Card>
      )}
      <OfflineEditBanner />
    </Sheet>
  );
}

export function RefillScreen({ route }: ScreenProps<'Refill'>): ReactElement {
  const { medications, pets } = useHouseholdData();
  const canEdit = useCanEdit();
  const medication = findLiveDocument(medications, route.params.medicationId);
  if (!medication) return <DeletedMedication isSheet />;
  if (canEdit) return <RefillForm medication={medication} petName={pets[medication.petId]?.name} />;
  return (
    <Sheet title="Refill">
      <EmptyState icon={Lock} {...READ_ONLY_TEXT} />
    </Sheet>
  );
}
