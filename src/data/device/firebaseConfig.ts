import type { FirebaseOptions } from 'firebase/app';

function requireVariable(name: string, value: string | undefined): string {
  if (!value?.trim()) throw new Error(`${name} was not set when the app was built. See .env.example.`);
  return value.trim();
}

/** Expo inlines only a literal `process.env.EXPO_PUBLIC_…` expression, so each name appears twice. */
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireVariable('EXPO_PUBLIC_FIREBASE_API_KEY', process.env.EXPO_PUBLIC_FIREBASE_API_KEY),
    projectId: requireVariable('EXPO_PUBLIC_FIREBASE_PROJECT_ID', process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID),
  };
}
