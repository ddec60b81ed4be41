import { screen } from '@testing-library/react-native';

import { createTestClient } from '../../../dev/testing/createTestClient';
import { buildHouseholdData, buildMedication, buildMembership, buildMetric } from '../../../dev/testing/fixtures';
import { getRouteName, renderApp, renderScreen } from '../../../dev/testing/renderScreen';
import type { RootStackParamList, TabParamList } from './routes';

jest.useFakeTimers();

const pet = { petId: 'pet-1' };
const medication = { medicationId: 'medication-1' };

/** The type makes a new route fail to compile until it is listed here. */
const ROUTE_PARAMS: Omit<RootStackParamList & TabParamList, 'Tabs' | 'Welcome' | 'DisplayName'> = {
  Today: undefined,
  Pets: undefined,
  Household: undefined,
  Settings: undefined,
  DoseDetail: { ...medication, date: '2027-03-08', doseTimeId: 't0700' },
  AsNeededDose: { medicationId: 'medication-2' },
  History: pet,
  PetDetail: pet,
  PetEditor: pet,
  MedicationDetail: medication,
  MedicationEditor: { ...pet, ...medication },
  Refill: medication,
  Templates: pet,
  Metric: { ...pet, type: 'weight' },
  LogMetric: pet,
  Report: pet,
  NotificationPermission: undefined,
  ReminderSettings: undefined,
  Plans: { restriction: 'petLimit' },
  JoinHousehold: undefined,
  TimeZone: undefined,
  Profile: undefined,
  Privacy: undefined,
  Disclaimer: undefined,
  DeleteAccount: undefined,
};

const data = buildHouseholdData({
  medications: [
    buildMedication({ stockCount: 30 }),
    buildMedication({ id: 'medication-2', name: 'Maropitant' }, { repeat: 'asNeeded', times: [] }),
  ],
  metrics: [buildMetric()],
});

it.each(Object.keys(ROUTE_PARAMS) as (keyof typeof ROUTE_PARAMS)[])('renders %s', async (routeName) => {
  await renderScreen(routeName, ROUTE_PARAMS[routeName], { data });

  expect(getRouteName()).toBe(routeName);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
});

it('renders Welcome while signed out', async () => {
  await renderApp(await createTestClient({ data: null }));

  expect(getRouteName()).toBe('Welcome');
});

it('renders DisplayName until the user has a name', async () => {
  await renderApp(
    await createTestClient({ data: buildHouseholdData({ memberships: [buildMembership({ displayName: '' })] }) }),
  );

  expect(getRouteName()).toBe('DisplayName');
});
