export { expect } from '@playwright/test';
export { listAccessibilityViolations } from './accessibility';
export { test } from './fixtures';
export { createHousehold, createTypicalHousehold, type TestHousehold } from './households';
export { readSignInCode } from './mail';
export type { Phone } from './Phone';
export { saveScreenshots } from './screenshots';
export { DEFAULT_NOW_MS, getTestInstantMs, TEST_DATE } from './testClock';
