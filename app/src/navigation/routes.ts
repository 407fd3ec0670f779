import type { ComplexQuery, Day } from '@jipkkachi/core';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  /** The morning push names its region. */
  Report: { regionCode: string } | undefined;
  Regions: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  DistrictReport: { regionCode: string; date?: Day };
  Districts: { provinceCode: string };
  RegionDay: { regionCode: string; date?: Day };
  Complex: { complexId: string } & ComplexQuery;
  ComplexDeals: StackParams['Complex'];
  Inbox: undefined;
};

export type StackProps<Name extends keyof StackParams> = NativeStackScreenProps<
  StackParams,
  Name
>;

export type TabProps<Name extends keyof TabParams> = BottomTabScreenProps<
  TabParams,
  Name
>;
