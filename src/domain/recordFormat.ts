/** The version of the record shapes in `records.ts`. Increment it when an older app could misread a record. */
export const RECORD_FORMAT_VERSION = 1;
