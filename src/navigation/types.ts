import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabParamList = {
  Cuppings: undefined;
  Beans: undefined;
  Team: undefined;
  Settings: undefined;
};

export type MemberStackParamList = {
  Home: NavigatorScreenParams<HomeTabParamList> | undefined;
  BeanDetail: { beanId: string };
  /** With `nextPackId`, saving a new bean continues to the form for a pack with that id. */
  BeanForm: { beanId?: string; nextPackId?: string } | undefined;
  /** `packId` edits a pack; `newPackId` sets the id of a new one. */
  PackForm: { beanId: string; packId?: string; newPackId?: string };
  /** Edits `draftId`, repeats the table of `sourceSessionId`, or starts from `packIds`. */
  CuppingForm: { draftId?: string; sourceSessionId?: string; packIds?: string[] } | undefined;
  Session: { sessionId: string; sampleId?: string };
  Comparison: { sessionId: string };
  MemberDetail: { userId: string };
  Defaults: undefined;
  CompanyExport: undefined;
  UnsyncedChanges: undefined;
};

export type ScreenProps<Name extends keyof MemberStackParamList> = NativeStackScreenProps<
  MemberStackParamList,
  Name
>;

declare global {
  // React Navigation reads the types of `useNavigation` from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends MemberStackParamList {}
  }
}
