export { DateField, TimeField } from './DateTimeFields';
export { DoseRow } from './DoseRow';
export { LoggedStatus, useIsEntryUnsynced } from './LoggedStatus';
export { MedicationIcon } from './MedicationIcon';
export { MemberAvatar } from './MemberAvatar';
export { PetAvatar } from './PetAvatar';
