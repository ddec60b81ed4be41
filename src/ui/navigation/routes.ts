import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

import type { DoseAddress } from '../../domain/doses/doseEntry';
import type { MetricType } from '../../domain/metrics/metric';
import type { PlanRestriction } from '../../domain/plans';

export type TabParamList = {
  Today: undefined;
  Pets: undefined;
  Household: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: { inviteCode?: string } | undefined;
  DisplayName: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;

  DoseDetail: DoseAddress;
  AsNeededDose: { medicationId: string };
  History: { petId: string; medicationId?: string };

  PetDetail: { petId: string };
  PetEditor: { petId?: string } | undefined;
  MedicationDetail: { medicationId: string };
  MedicationEditor: { petId: string; medicationId?: string };
  Refill: { medicationId: string };

  Templates: { petId: string };
  Metric: { petId: string; type: MetricType };
  LogMetric: { petId: string; type?: MetricType; metricId?: string };
  Report: { petId: string };

  NotificationPermission: undefined;
  ReminderSettings: undefined;

  /** `logMetricParams` reopens the sheet that Plans replaced, after an upgrade. */
  Plans: { restriction?: PlanRestriction; logMetricParams?: RootStackParamList['LogMetric'] } | undefined;
  JoinHousehold: { inviteCode?: string } | undefined;
  TimeZone: undefined;
  Profile: undefined;
  Privacy: undefined;
  Disclaimer: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<RouteName extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  RouteName
>;

/** The type argument of `useNavigation` in a tab or a component. */
export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
