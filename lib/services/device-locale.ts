export interface DeviceLocale {
  /** Returns BCP 47 tags such as "pt-BR", the most preferred first. */
  getLanguageTags(): string[];
  /** Returns an ISO 3166-1 alpha-2 code such as "US". */
  getRegionCode(): string | null;
  uses24HourClock(): boolean;
}
