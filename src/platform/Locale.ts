export interface Locale {
  /** BCP 47 tag, for example "en-GB". */
  languageTag: string;
  /** ISO 3166 code, for example "GB". */
  regionCode: string | null;
  uses24HourClock: boolean;
}
