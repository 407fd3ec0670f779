import type { Day } from '@jipkkachi/core';
import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParams = {
  /** The morning push names its region. */
  Report: { regionCode: string } | undefined;
  Regions: undefined;
  Favorites: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Districts: { provinceCode: string };
  RegionDay: { regionCode: string; date?: Day };
  Complex: { complexId: string; dealId?: string };
  Inbox: undefined;
};
