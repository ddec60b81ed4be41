import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useAppState } from '../hooks';
import { AsNeededDoseScreen } from '../screens/doses/AsNeededDoseScreen';
import { DoseDetailScreen } from '../screens/doses/DoseDetailScreen';
import { HistoryScreen } from '../screens/history/HistoryScreen';
import { JoinHouseholdScreen } from '../screens/household/JoinHouseholdScreen';
import { TimeZoneScreen } from '../screens/household/TimeZoneScreen';
import { MedicationDetailScreen } from '../screens/medications/MedicationDetailScreen';
import { MedicationEditorScreen } from '../screens/medications/MedicationEditorScreen';
import { RefillScreen } from '../screens/medications/RefillScreen';
import { LogMetricScreen } from '../screens/metrics/LogMetricScreen';
import { MetricScreen } from '../screens/metrics/MetricScreen';
import { TemplatesScreen } from '../screens/metrics/TemplatesScreen';
import { PetDetailScreen } from '../screens/pets/PetDetailScreen';
import { PetEditorScreen } from '../screens/pets/PetEditorScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { NotificationPermissionScreen } from '../screens/reminders/NotificationPermissionScreen';
import { ReminderSettingsScreen } from '../screens/reminders/ReminderSettingsScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { DisclaimerScreen } from '../screens/settings/DisclaimerScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { ProfileScreen } from '../screens/settings/ProfileScreen';
import { DisplayNameScreen } from '../screens/welcome/DisplayNameScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

export type SessionStage = 'signedOut' | 'unnamed' | 'signedIn';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Each screen draws its own header, through the `Screen` or `Sheet` layout. */
const SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false };
/** From iOS 26 a swipe anywhere goes back, which would take a drag along the chart. */
const CHART_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: { backgroundColor: 'transparent' },
};

export function RootNavigator({ stage }: { stage: SessionStage }): ReactElement {
  const isSessionExpired = useAppState((state) => state.isSessionExpired);
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {stage === 'unnamed' && !isSessionExpired && <Stack.Screen name="DisplayName" component={DisplayNameScreen} />}
      {stage === 'signedIn' && (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="PetDetail" component={PetDetailScreen} />
          <Stack.Screen name="PetEditor" component={PetEditorScreen} />
          <Stack.Screen name="MedicationDetail" component={MedicationDetailScreen} />
          <Stack.Screen name="MedicationEditor" component={MedicationEditorScreen} />
          <Stack.Screen name="Templates" component={TemplatesScreen} />
          <Stack.Screen name="Metric" component={MetricScreen} options={CHART_OPTIONS} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="ReminderSettings" component={ReminderSettingsScreen} />
          <Stack.Screen name="JoinHousehold" component={JoinHouseholdScreen} />
          <Stack.Screen name="TimeZone" component={TimeZoneScreen} />
          <Stack.Screen name="Plans" component={PlansScreen} />
          <Stack.Screen name="Profile" component={ProfileScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />

          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="DoseDetail" component={DoseDetailScreen} />
            <Stack.Screen name="AsNeededDose" component={AsNeededDoseScreen} />
            <Stack.Screen name="Refill" component={RefillScreen} />
            <Stack.Screen name="LogMetric" component={LogMetricScreen} />
            <Stack.Screen name="NotificationPermission" component={NotificationPermissionScreen} />
          </Stack.Group>
        </>
      )}
      {(stage === 'signedOut' || isSessionExpired) && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
    </Stack.Navigator>
  );
}
