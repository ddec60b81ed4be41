import type { ChangeDraft } from '../../src/domain/changes/change';
import type { HouseholdData } from '../../src/domain/householdData';
import type { FaultyNetwork } from './faultyNetwork';
import type { SimulatedPhone } from './simulatedPhone';

/** An action that a phone reported to its user as saved. */
export interface SavedAction {
  phone: SimulatedPhone;
  changeId: string;
  draft: ChangeDraft;
  /** The phone's clock skew at that time. */
  skewMs: number;
}

/** The state of one run. */
export interface Simulation {
  initialData: HouseholdData;
  network: FaultyNetwork;
  /** The first is the owner's. */
  phones: SimulatedPhone[];
  savedActions: SavedAction[];
}

export function selectItem<Item>(items: Item[], index: number): Item | undefined {
  return items[index % items.length];
}
