import { findLiveDocument, getPlanUsage } from '../householdData';
import type { Pet } from '../pet';
import { getBlockingLimit } from '../plans';
import type { ChangeOfType } from './change';
import { acceptChange, type ChangeContext, type ChangeOutcome, createDocumentFields, refuseChange } from './outcome';

export function createPet(context: ChangeContext, change: ChangeOfType<'createPet'>): ChangeOutcome {
  const { data, plan, nowMs } = context;
  if (data.pets[change.petId]) return acceptChange();
  const blockingLimit = getBlockingLimit(plan, getPlanUsage(data, nowMs), 'petLimit');
  if (blockingLimit) return refuseChange(blockingLimit);

  const pet: Pet = {
    ...createDocumentFields(context, change.petId),
    ...change.fields,
    conditions: [],
    colorIndex: Object.keys(data.pets).length,
    createdAt: change.createdAt,
  };
  return acceptChange({ pets: [pet] });
}

export function updatePet({ data }: ChangeContext, change: ChangeOfType<'updatePet'>): ChangeOutcome {
  const pet = findLiveDocument(data.pets, change.petId);
  return pet ? acceptChange({ pets: [{ ...pet, ...change.fields }] }) : refuseChange('petNotFound');
}

export function setPetCondition({ data, plan }: ChangeContext, change: ChangeOfType<'setPetCondition'>): ChangeOutcome {
  const pet = findLiveDocument(data.pets, change.petId);
  if (!pet) return refuseChange('petNotFound');
  if (change.isEnabled && !plan.hasConditionTemplates) return refuseChange('conditionTemplates');

  const otherConditions = pet.conditions.filter((condition) => condition !== change.condition);
  const conditions = change.isEnabled ? [...otherConditions, change.condition] : otherConditions;
  return acceptChange({ pets: [{ ...pet, conditions }] });
}

/** Writes only the tombstone. Each phone and the server then erase the pet's other documents. */
export function deletePet({ data, nowMs }: ChangeContext, change: ChangeOfType<'deletePet'>): ChangeOutcome {
  const pet = findLiveDocument(data.pets, change.petId);
  if (!pet) return acceptChange();
  return acceptChange({ pets: [{ ...pet, photoUri: null, birthDate: null, conditions: [], deletedAt: nowMs }] });
}
