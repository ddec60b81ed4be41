export { describeChange } from './changeText';
export { describeDay } from './dateText';
export { DISCLAIMER } from './disclaimer';
export { getFailureMessage } from './failureText';
export { RESTRICTION_TEXTS, TIER_NAMES } from './planText';
