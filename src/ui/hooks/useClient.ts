import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { AppClient } from '../../data/appClient';
import type { AppState } from '../../data/appState';

export const ClientContext = createContext<AppClient | null>(null);

export function useClient(): AppClient {
  const client = useContext(ClientContext);
  if (!client) throw new Error('useClient must be called under ClientContext');
  return client;
}

/** `selector` must return a primitive or an object that the state already holds. Derive the rest with `useMemo`. */
export function useAppState<Value>(selector: (state: AppState) => Value): Value {
  return useStore(useClient().store, selector);
}
