import { randomUUID } from 'node:crypto';

import type { ChangeDraft } from '../../src/domain/changes/change';
import { getEffectiveFrom, medicationFieldsSchema } from '../../src/domain/medications/medication';
import { type MetricFields, metricFieldsSchema } from '../../src/domain/metrics/metric';
import { petFieldsSchema } from '../../src/domain/pet';
import { buildMedication, buildMetric, buildPet, buildSchedule, TIME_ZONE } from './fixtures';

export function buildPetDraft(petId: string = randomUUID()): Extract<ChangeDraft, { type: 'createPet' }> {
  return { type: 'createPet', petId, fields: petFieldsSchema.parse(buildPet()) };
}

export function buildMedicationDraft(
  petId: string,
  medicationId: string = randomUUID(),
): Extract<ChangeDraft, { type: 'createMedication' }> {
  return {
    type: 'createMedication',
    petId,
    medicationId,
    fields: medicationFieldsSchema.parse(buildMedication()),
    schedule: buildSchedule(),
    effectiveFrom: getEffectiveFrom(Date.now(), TIME_ZONE),
  };
}

export function buildMetricFields(recordedAt = Date.now()): MetricFields {
  return metricFieldsSchema.parse(buildMetric({ recordedAt }));
}

export function buildMetricDraft(
  petId: string,
  metricId: string = randomUUID(),
): Extract<ChangeDraft, { type: 'createMetric' }> {
  return { type: 'createMetric', petId, metricId, fields: buildMetricFields() };
}
