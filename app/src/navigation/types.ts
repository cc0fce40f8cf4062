import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Category } from '@scanner/core/model';

export type TabRoutes = {
  Scan: undefined;
  History: undefined;
  Journal: undefined;
  Family: undefined;
  Settings: undefined;
};

/** A product, and who it is being checked for. */
export interface Check {
  productKey: string;
  memberIds: string[];
}

export type StackRoutes = {
  Onboarding: undefined;
  SignIn: undefined;
  Consent: undefined;
  ConsentReview: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Profile: { profileId?: string };
  Result: Check & {
    /** The scan that this result belongs to, if there is one yet. */
    scanId?: string;
    /** Just read by the camera or typed, so it goes into History. */
    justScanned?: boolean;
    /** The picker's choice, for a product that turns out to be unknown. */
    category?: Category;
  };
  /** With a `scanId`, the text belongs to that scan, and no new one is made. */
  Label: { productKey?: string; category: Category; memberIds: string[]; scanId?: string };
  Alternatives: Check;
  Trip: undefined;
  Purchases: { productKey: string };
  Report: { month?: string };
  SyncProblems: undefined;
  Disclaimer: undefined;
  Sources: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types `useNavigation` this way.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
