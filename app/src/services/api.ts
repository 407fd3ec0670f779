import type {
  AlertPage,
  ComplexDealsQuery,
  ComplexDetail,
  ComplexQuery,
  DealPage,
  Device,
  DeviceChanges,
  DuePushes,
  Favorite,
  FavoriteOptions,
  NoReport,
  RegionDay,
  RegionDayQuery,
  RegionDealsQuery,
  RegionList,
  Registration,
  Report,
  ReportQuery,
  SearchResult,
} from '@jipkkachi/core';

/** The server, as one device sees it. `classifyFailure` reads its errors. */
export interface Api {
  getReport(query: ReportQuery): Promise<Report | NoReport>;
  getRegions(): Promise<RegionList>;
  getRegionDay(regionCode: string, query: RegionDayQuery): Promise<RegionDay>;
  getRegionDeals(
    regionCode: string,
    query: RegionDealsQuery,
  ): Promise<DealPage>;
  searchComplexes(text: string): Promise<SearchResult>;
  getComplex(complexId: string, query: ComplexQuery): Promise<ComplexDetail>;
  getComplexDeals(
    complexId: string,
    query: ComplexDealsQuery,
  ): Promise<DealPage>;

  registerDevice(registration: Omit<Registration, 'id'>): Promise<Device>;
  changeDevice(changes: DeviceChanges): Promise<Device>;
  deleteDevice(): Promise<void>;

  getFavorites(): Promise<Favorite[]>;
  putFavorite(complexId: string, options: FavoriteOptions): Promise<Favorite>;
  deleteFavorite(complexId: string): Promise<void>;

  getAlerts(cursor?: string): Promise<AlertPage>;
  markAlertRead(alertId: string): Promise<void>;
  markAllAlertsRead(): Promise<void>;
  getDuePushes(): Promise<DuePushes>;
  acknowledgePushes(receipts: string[]): Promise<void>;
}
