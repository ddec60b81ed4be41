import { CommonActions } from '@react-navigation/native';
import { act, renderAsync } from '@testing-library/react-native';

import { App } from '../../src/ui/App';
import { navigationRef } from '../../src/ui/navigation/navigationRef';
import type { RootStackParamList, TabParamList } from '../../src/ui/navigation/routes';
import { createTestClient, stopTestClients, type TestClient, type TestClientOptions } from './createTestClient';

type RouteParams = RootStackParamList & TabParamList;

afterEach(() => act(stopTestClients));

/** Renders the real app on a started client, and resolves when its first screen is shown. */
export async function renderApp(client: TestClient): Promise<void> {
  await renderAsync(<App client={client} />);
}

export async function openRoute<Name extends keyof RouteParams>(name: Name, params?: RouteParams[Name]): Promise<void> {
  const isTab = ['Today', 'Pets', 'Household', 'Settings'].includes(name);
  const action = isTab
    ? CommonActions.navigate('Tabs', { screen: name }, { pop: true })
    : CommonActions.navigate(name, params);
  await act(async () => navigationRef.dispatch(action));
}

export function getRouteName(): string | undefined {
  return navigationRef.getCurrentRoute()?.name;
}

/** Renders the real app at a route, over Today. Query it through `screen` of React Native Testing Library. */
export async function renderScreen<Name extends keyof RouteParams>(
  name: Name,
  params?: RouteParams[Name],
  options: TestClientOptions = {},
): Promise<{ client: TestClient }> {
  const client = await createTestClient(options);
  await renderApp(client);
  await openRoute(name, params);
  return { client };
}
