import type { Change, ChangeType } from '../../domain/changes/change';

const CHANGE_DESCRIPTIONS: Record<ChangeType, (name: string) => string> = {
  logDose: (name) => `Your dose log for ${name}`,
  correctDose: (name) => `Your correction to a dose of ${name}`,
  undoDose: (name) => `Undoing a dose of ${name}`,
  answerConflict: (name) => `Your answer about a dose of ${name}`,
  createPet: (name) => `Adding ${name}`,
  updatePet: (name) => `Your edit to ${name}`,
  setPetCondition: (name) => `The template change for ${name}`,
  deletePet: (name) => `Deleting ${name}`,
  createMedication: (name) => `Adding ${name}`,
  updateMedication: (name) => `Your edit to ${name}`,
  refillMedication: (name) => `Your refill of ${name}`,
  deleteMedication: (name) => `Deleting ${name}`,
  createMetric: (name) => `Your health entry for ${name}`,
  updateMetric: (name) => `Your edit to a health entry for ${name}`,
  deleteMetric: (name) => `Deleting a health entry for ${name}`,
  setTimeZone: () => 'The time zone change',
};

/** Returns the subject of a sentence, such as `Your refill of Insulin`. */
export function describeChange(change: Change, subjectName: string | null): string {
  return CHANGE_DESCRIPTIONS[change.type](subjectName ?? ('medicationId' in change ? 'a medication' : 'a pet'));
}
