import { findForbiddenModules } from './forbiddenModules';

it.each([
  '/dev/fakes/billing.ts',
  '/src/domain/time.test.ts',
  '/node_modules/@firebase/analytics/dist/index.js',
  '/node_modules/react-native-google-mobile-ads/index.js',
])('reports %s', (source) => {
  expect(findForbiddenModules([source])).toEqual([source]);
});

it('accepts application code and a package directory named dev', () => {
  expect(findForbiddenModules(['/src/data/device/clock.ts', '/node_modules/expo/dev/index.js'])).toEqual([]);
});
