export { DateField, PICKER_FIELD_MIN_WIDTH, TimeField } from './DateTimeFields';
export { DoseRow } from './DoseRow';
export { FirstSyncState } from './FirstSyncState';
export { LoggedStatus, useHasUnsyncedEntry } from './LoggedStatus';
export { MedicationIcon } from './MedicationIcon';
export { MemberAvatar } from './MemberAvatar';
export { OfflineBanner, OfflineEditBanner } from './OfflineBanner';
export { PetAvatar } from './PetAvatar';
