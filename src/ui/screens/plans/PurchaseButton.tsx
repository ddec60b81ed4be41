import type { ReactElement } from 'react';

import { getPlanUsage } from '../../../domain/householdData';
import type { Plan } from '../../../domain/plans';
import { useHouseholdSelector, usePlan } from '../../hooks';
import { Button, Text, useConfirm } from '../../primitives';
import { TIER_NAMES } from '../../text';
import { describeExcess, isUpgrade, OVER_LIMIT_CONSEQUENCE } from './planSummary';
import type { Offers } from './useOffers';
import type { Purchase } from './usePurchase';

interface PurchaseButtonProps {
  selectedPlan: Plan;
  offers: Offers;
  purchase: Purchase;
}

/** The owner's one main action for the selected plan, or the reason that there is none. */
export function PurchaseButton({ selectedPlan, offers, purchase }: PurchaseButtonProps): ReactElement {
  const confirm = useConfirm();
  const currentPlan = usePlan();
  const excessText = useHouseholdSelector((data, { nowMs }) => describeExcess(selectedPlan, getPlanUsage(data, nowMs)));
  const { pendingOperation, unredeemedReceipt } = purchase;
  const name = TIER_NAMES[selectedPlan.tier];

  const purchasePlan = async (): Promise<void> => {
    const isConfirmed =
      !excessText ||
      (await confirm({ title: excessText, message: OVER_LIMIT_CONSEQUENCE, confirmLabel: `Get ${name} anyway` }));
    if (isConfirmed) purchase.purchaseTier(selectedPlan.tier);
  };

  if (unredeemedReceipt) {
    return (
      <Button
        label="Activate my plan"
        loading={pendingOperation !== null}
        onPress={() => purchase.activateReceipt(unredeemedReceipt)}
      />
    );
  }
  if (selectedPlan.tier === 'free') {
    return (
      <Text variant="secondary" align="center">
        To return to Free, cancel the subscription in your app store. You keep {TIER_NAMES[currentPlan.tier]} until it
        ends.
      </Text>
    );
  }
  if (offers.status === 'loading') {
    return <Button label="Loading prices" variant="secondary" loading onPress={purchasePlan} />;
  }
  return (
    <Button
      label={`${isUpgrade(currentPlan, selectedPlan) ? 'Upgrade' : 'Switch'} to ${name}`}
      loading={pendingOperation === 'purchase'}
      disabled={pendingOperation === 'restore' || !offers.offers.some(({ tier }) => tier === selectedPlan.tier)}
      onPress={purchasePlan}
    />
  );
}
