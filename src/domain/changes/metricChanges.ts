import { isLive } from '../fields';
import { findLiveDocument, getPlanUsage } from '../householdData';
import { getMetricRestriction, type Metric } from '../metrics/metric';
import { getExceededLimit } from '../plans';
import { getUtcMonth } from '../time';
import type { ChangeOfType } from './change';
import { acceptChange, type ChangeContext, type ChangeOutcome, createDocumentFields, refuseChange } from './outcome';

function findMetric({ data }: ChangeContext, metricId: string): Metric | undefined {
  return Object.values(data.metricsByMonth)
    .flat()
    .find(({ id }) => id === metricId);
}

export function createMetric(context: ChangeContext, change: ChangeOfType<'createMetric'>): ChangeOutcome {
  const { data, plan, author, nowMs } = context;
  if (findMetric(context, change.metricId)) return acceptChange();
  if (!findLiveDocument(data.pets, change.petId)) return refuseChange('petNotFound');
  if (change.fields.recordedAt > change.createdAt) return refuseChange('timeInFuture');
  const restriction =
    getMetricRestriction(plan, change.fields.type) ?? getExceededLimit(plan, getPlanUsage(data, nowMs));
  if (restriction) return refuseChange(restriction);

  const metric: Metric = {
    ...createDocumentFields(context, change.metricId),
    ...change.fields,
    petId: change.petId,
    byUserId: author.userId,
  };
  return acceptChange({ metrics: [metric] });
}

/** Phones store metrics by month, so an entry that moves to another month becomes a new document with id `changeId`. */
export function updateMetric(context: ChangeContext, change: ChangeOfType<'updateMetric'>): ChangeOutcome {
  if (findMetric(context, change.changeId)) return acceptChange();
  const stored = findMetric(context, change.metricId);
  if (!stored || !isLive(stored) || stored.petId !== change.petId) return refuseChange('entryNotFound');
  if (stored.byUserId !== context.author.userId) return refuseChange('notAuthor');
  if (change.fields.type !== stored.type) return refuseChange('invalidRequest');
  if (change.fields.recordedAt > change.createdAt) return refuseChange('timeInFuture');

  const edited = { ...stored, ...change.fields };
  if (getUtcMonth(edited.recordedAt) === getUtcMonth(stored.recordedAt)) return acceptChange({ metrics: [edited] });
  const moved = { ...edited, ...createDocumentFields(context, change.changeId) };
  return acceptChange({ metrics: [{ ...stored, note: null, deletedAt: context.nowMs }, moved] });
}

export function deleteMetric(context: ChangeContext, change: ChangeOfType<'deleteMetric'>): ChangeOutcome {
  const stored = findMetric(context, change.metricId);
  if (!stored || !isLive(stored)) return acceptChange();
  if (stored.byUserId !== context.author.userId) return refuseChange('notAuthor');
  return acceptChange({ metrics: [{ ...stored, note: null, deletedAt: context.nowMs }] });
}
