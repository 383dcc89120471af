import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Coordinates } from '../domain/coordinates';
import type { Field, FieldGeometry } from '../domain/field';
import type { ProFeature } from '../domain/tiers';

export type TabParamList = {
  Now: undefined;
  /** `time` selects the active field's local day that contains it. */
  Forecast: { time: number } | undefined;
  Map: undefined;
  Fields: undefined;
  Alerts: undefined;
};

/** The unsaved field that a profile is being chosen for. */
interface ProfileTarget extends Pick<Field, 'methodId' | 'profileId' | 'conditions'> {
  coordinates: Coordinates | null;
}

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** No `fieldId` adds a field. `geometry` and `profileId` are written into the open form. */
  FieldEditor: { fieldId?: string; geometry?: FieldGeometry; profileId?: string };
  /** Returns its result to FieldEditor as the `geometry` parameter. */
  FieldLocation: { geometry: FieldGeometry | null };
  /** Returns its result to FieldEditor as the `profileId` parameter. */
  ProfileEditor: ProfileTarget;
  /** Edits the profile `profileId`, or with `isNew` a copy of it, and then selects it in FieldEditor. */
  CustomProfile: ProfileTarget & { isNew: boolean };
  BoundaryImport: undefined;
  AlertSettings: undefined;
  Report: { fieldId: string; localDay: number };
  LogEntry: { entryId: string };
  ApplicationRecord: { entryId: string };
  Settings: undefined;
  VerdictRules: undefined;
  Credits: undefined;
  Restore: undefined;
  Paywall: { feature: ProFeature } | undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;

declare global {
  namespace ReactNavigation {
    // Types `useNavigation()` everywhere.
    interface RootParamList extends RootStackParamList {}
  }
}
