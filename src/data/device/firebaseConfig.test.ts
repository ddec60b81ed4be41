import { readFirebaseOptions } from './firebaseConfig';

const ENVIRONMENT = { EXPO_PUBLIC_FIREBASE_API_KEY: ' key ', EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'dosetail' };

afterEach(() => jest.restoreAllMocks());

it('returns the trimmed variables', () => {
  jest.replaceProperty(process, 'env', { ...process.env, ...ENVIRONMENT });

  expect(readFirebaseOptions()).toEqual({ apiKey: 'key', projectId: 'dosetail' });
});

it.each(Object.keys(ENVIRONMENT))('names %s when it is empty', (name) => {
  jest.replaceProperty(process, 'env', { ...process.env, ...ENVIRONMENT, [name]: '' });

  expect(readFirebaseOptions).toThrow(`${name} was not set`);
});
