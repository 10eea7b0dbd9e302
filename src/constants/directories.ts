/** Directories of the file store, relative to the document directory. */
export const DIRECTORIES = {
  /** Where expo-sqlite keeps the database and its write-ahead log, on both platforms. */
  database: 'SQLite',
  /** Immutable originals that records name. Everything below it is backed up and synced. */
  media: 'media',
  photos: 'media/photos',
  audio: 'media/audio',
  branding: 'media/branding',
  /** Images rendered from originals and markup. Rebuilt when missing. */
  derived: 'derived',
  reports: 'reports',
  /** Work in progress. Emptied at launch. */
  temporary: 'temporary',
} as const;
