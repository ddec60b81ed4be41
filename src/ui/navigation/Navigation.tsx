import {
  DefaultTheme,
  NavigationContainer,
  StackActions,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import type { AppState } from '../../data/appState';
import { getDoseAddress } from '../../domain/doses/doseEntry';
import { useAppState, useClient } from '../hooks';
import { useTheme, type Theme } from '../theme';
import { navigationRef } from './navigationRef';
import { RootNavigator, type SessionStage } from './RootNavigator';
import { useInviteLink } from './useInviteLink';
import { usePermissionPrompt } from './usePermissionPrompt';

const DOCUMENT_TITLE = { formatter: () => 'Dosetail' };

function selectStage({ status, user, data }: AppState): SessionStage {
  if (status !== 'signedIn' || !user || !data) return 'signedOut';
  return user.displayName === '' ? 'unnamed' : 'signedIn';
}

function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.outline,
      notification: colors.danger,
    },
  };
}

/** Opens the dose of a tapped notification. It replaces a dose that is already open, and leaves an open editor below. */
function useRequestedDose(isReady: boolean): void {
  const { store } = useClient();
  const requestedDose = useAppState((state) => state.requestedDose);
  useEffect(() => {
    if (!isReady || !requestedDose) return;
    const isDoseOpen = navigationRef.getCurrentRoute()?.name === 'DoseDetail';
    navigationRef.dispatch(StackActions[isDoseOpen ? 'replace' : 'push']('DoseDetail', getDoseAddress(requestedDose)));
    store.setState({ requestedDose: null });
  }, [isReady, requestedDose, store]);
}

export function Navigation(): ReactElement {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const stage = useAppState(selectStage);
  const householdId = useAppState(({ data }) => data?.household.id);
  // A new key unmounts every screen at once, so none renders with another household's data or with none.
  const sessionKey = `${stage}/${householdId}`;
  const [readySessionKey, setReadySessionKey] = useState<string | null>(null);
  const readyStage = readySessionKey === sessionKey ? stage : null;

  useInviteLink(readyStage);
  useRequestedDose(readyStage === 'signedIn');
  usePermissionPrompt(stage, readyStage !== null);

  return (
    <NavigationContainer
      key={sessionKey}
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReadySessionKey(sessionKey)}
    >
      <RootNavigator stage={stage} />
    </NavigationContainer>
  );
}
