import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button, ChipGroup, type ChoiceOption, Field, Stack } from '../../../src/ui/primitives';
import type { BillingOutcome, FakeBilling } from '../../fakes/billing';

const OUTCOME_OPTIONS: ChoiceOption<BillingOutcome>[] = [
  { value: 'success', label: 'Succeeds' },
  { value: 'failure', label: 'Fails' },
  { value: 'cancelled', label: 'Is cancelled' },
  { value: 'nothingToRestore', label: 'Has nothing to restore' },
  { value: 'unavailable', label: 'Is unavailable' },
];

const DELAY_OPTIONS: ChoiceOption<number>[] = [
  { value: 0, label: 'None' },
  { value: 3000, label: '3 s' },
  { value: 20_000, label: '20 s' },
];

export function BillingPanel({ billing }: { billing: FakeBilling }): ReactElement {
  const { outcome, delayMs, subscription } = useStore(billing.store);
  return (
    <Stack gap="lg">
      <Field label="The store">
        <ChipGroup
          aria-label="Store outcome"
          options={OUTCOME_OPTIONS}
          value={outcome}
          onChange={(value) => billing.configure({ outcome: value })}
        />
      </Field>
      <Field label="Store delay">
        <ChipGroup
          aria-label="Store delay"
          options={DELAY_OPTIONS}
          value={delayMs}
          onChange={(value) => billing.configure({ delayMs: value })}
        />
      </Field>
      {subscription && (
        <Button
          label="Renew the last purchase"
          variant="secondary"
          onPress={() => billing.emitEntitlement(subscription.tier)}
        />
      )}
    </Stack>
  );
}
