import { z } from 'zod';

import { instantSchema, noteSchema, syncedDocumentSchema } from '../fields';
import type { Condition, Pet } from '../pet';
import type { Plan, PlanRestriction } from '../plans';

export const metricTypeSchema = z.enum(['weight', 'water_ml', 'glucose', 'seizure', 'appetite', 'urine', 'vomiting']);
export type MetricType = z.infer<typeof metricTypeSchema>;

const metricUnitSchema = z.enum(['kg', 'lb', 'mL', 'mg/dL', 'mmol/L']);
export type MetricUnit = z.infer<typeof metricUnitSchema>;

export const MG_PER_DL_PER_MMOL_PER_L = 18.01559;
/** The `value` of an appetite or urine entry is an index into this list. */
export const METRIC_LEVELS = ['none', 'less', 'normal', 'more'] as const;
export const SEIZURE_DURATION_SEC = { min: 1, max: 3600 };

export const CONDITION_METRICS: Record<Condition, MetricType[]> = {
  kidneyDisease: ['weight', 'water_ml', 'appetite', 'urine', 'vomiting'],
  diabetes: ['glucose', 'weight', 'water_ml', 'appetite', 'urine'],
  epilepsy: ['seizure', 'weight', 'appetite'],
  hyperthyroidism: ['weight', 'appetite', 'water_ml', 'vomiting'],
};

export interface ValueRange {
  unit: MetricUnit | null;
  min: number;
  max: number;
}

/** The accepted units of each type, with the range in that unit. A value without a unit is an integer. */
export const METRIC_RANGES: Record<MetricType, ValueRange[]> = {
  weight: [
    { unit: 'kg', min: 0.1, max: 150 },
    { unit: 'lb', min: 0.1, max: 150 },
  ],
  water_ml: [{ unit: 'mL', min: 0, max: 10_000 }],
  glucose: [
    { unit: 'mg/dL', min: 10, max: 800 },
    { unit: 'mmol/L', min: 10 / MG_PER_DL_PER_MMOL_PER_L, max: 800 / MG_PER_DL_PER_MMOL_PER_L },
  ],
  seizure: [{ unit: null, min: 1, max: 1 }],
  appetite: [{ unit: null, min: 0, max: METRIC_LEVELS.length - 1 }],
  urine: [{ unit: null, min: 0, max: METRIC_LEVELS.length - 1 }],
  vomiting: [{ unit: null, min: 0, max: 50 }],
};

const metricFieldsShape = {
  type: metricTypeSchema,
  /** Stored as typed, in `unit`. A seizure has the value 1. */
  value: z.number(),
  unit: metricUnitSchema.nullable(),
  durationSec: z.int().min(SEIZURE_DURATION_SEC.min).max(SEIZURE_DURATION_SEC.max).nullable(),
  severity: z.enum(['mild', 'moderate', 'severe']).nullable(),
  recordedAt: instantSchema,
  note: noteSchema,
};

export const metricFieldsSchema = z.object(metricFieldsShape).superRefine((fields, context) => {
  const { type, value, unit } = fields;
  const addIssue = (fieldName: string, message: string): void =>
    context.addIssue({ code: 'custom', path: [fieldName], message });

  const range = METRIC_RANGES[type].find((candidate) => candidate.unit === unit);
  if (!range) addIssue('unit', `unit ${unit} is not valid for type ${type}`);
  else if (value < range.min || value > range.max || (unit === null && !Number.isInteger(value))) {
    addIssue('value', `value of ${type} must be in [${range.min}, ${range.max}], received ${value}`);
  }
  for (const fieldName of ['durationSec', 'severity'] as const) {
    if ((type === 'seizure') === (fields[fieldName] === null)) {
      addIssue(fieldName, `${fieldName} must be set for type seizure and only for it, received type ${type}`);
    }
  }
});
export type MetricFields = z.infer<typeof metricFieldsSchema>;

export const metricSchema = syncedDocumentSchema.extend({
  ...metricFieldsShape,
  petId: z.string(),
  /** Null after the author's account is deleted. */
  byUserId: z.string().nullable(),
});
export type Metric = z.infer<typeof metricSchema>;

/** Returns why `plan` cannot record `type`, or null when it can. */
export function getMetricRestriction(plan: Plan, type: MetricType): PlanRestriction | null {
  if (type === 'weight') return null;
  if (type === 'water_ml') return plan.hasWaterLogging ? null : 'waterLogging';
  return plan.hasConditionTemplates ? null : 'conditionTemplates';
}

/** Returns the types that Log metric offers for `pet`: those of its templates first, then weight and water. */
export function listEnabledMetricTypes(pet: Pet, plan: Plan): MetricType[] {
  const templateTypes = pet.conditions.flatMap((condition) => CONDITION_METRICS[condition]);
  const types = new Set<MetricType>([...templateTypes, 'weight', 'water_ml']);
  return [...types].filter((type) => getMetricRestriction(plan, type) === null);
}
