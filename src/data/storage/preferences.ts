import { z } from 'zod';

import { idSchema } from '../../domain/fields';
import type { HouseholdPreferences, Preferences } from '../appState';

export const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  leadTimeMinutes: 0,
  snoozeMinutes: 10,
  isFollowUpEnabled: true,
};

export const DEFAULT_HOUSEHOLD_PREFERENCES: HouseholdPreferences = {
  dismissedBannerKeys: [],
  seizureTimerStartByPetId: {},
  seizureTimerStopByPetId: {},
  unredeemedReceipt: null,
};

export const preferencesSchema: z.ZodType<Preferences> = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  leadTimeMinutes: z.int().min(0),
  snoozeMinutes: z.int().min(1),
  isFollowUpEnabled: z.boolean(),
});

export const householdPreferencesSchema: z.ZodType<HouseholdPreferences> = z.object({
  dismissedBannerKeys: z.array(z.string()),
  seizureTimerStartByPetId: z.record(z.string(), z.number()),
  // Absent from the records of version 1.0.0.
  seizureTimerStopByPetId: z.record(z.string(), z.number()).default({}),
  unredeemedReceipt: z.string().nullable(),
});

export const deviceRecordSchema = z.object({ deviceId: idSchema, preferences: preferencesSchema });
export type DeviceRecord = z.infer<typeof deviceRecordSchema>;
