import type { DoseSlot } from '../doses/doseEntry';
import type { Formatter } from '../format';
import type { HouseholdData } from '../householdData';
import type { LocalNotification } from './notification';

export type DoseNotificationKind = 'reminder' | 'snooze' | 'followUp';
type NotificationText = Pick<LocalNotification, 'title' | 'body'>;

export interface TextContext {
  data: HouseholdData;
  /** Formats in the zone of the schedule, which is the home zone while that is pinned. */
  formatter: Formatter;
  deviceTimeZone: string;
}

/** `Miso · Insulin` */
export function describeMedication(data: HouseholdData, medicationId: string): string {
  const medication = data.medications[medicationId];
  const pet = medication && data.pets[medication.petId];
  return pet ? `${pet.name} · ${medication.name}` : 'A removed medication';
}

/** `2 units at 07:00`, followed by `home time` on a phone that is away from the pinned zone. */
function describeAmountAndTime({ formatter, deviceTimeZone }: TextContext, slot: DoseSlot): string {
  const amountText = formatter.formatAmount(slot.doseAmount, slot.doseUnit);
  const zoneText = formatter.timeZone === deviceTimeZone ? '' : ' home time';
  return `${amountText} at ${formatter.formatTime(slot.scheduledAt)}${zoneText}`;
}

/** A phone can be out of date, so a follow-up never tells the user to give the dose. */
export function getReminderText(context: TextContext, slot: DoseSlot, kind: DoseNotificationKind): NotificationText {
  const title = describeMedication(context.data, slot.medicationId);
  const doseText = describeAmountAndTime(context, slot);
  if (kind === 'followUp') {
    return { title, body: `Not logged yet: ${doseText}. Check that nobody has given it before you do.` };
  }
  const instructions = context.data.medications[slot.medicationId]?.instructions;
  const body = kind === 'snooze' ? `Snoozed: ${doseText}` : doseText;
  return { title, body: instructions ? `${body}. ${instructions}` : body };
}
