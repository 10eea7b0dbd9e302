const MEGABYTE = 1024 * 1024;

/** Every stated limit of the product. `docs/user-guide.md` lists them for users. */
export const LIMITS = {
  visitNameLength: 80,
  listItemNameLength: 60,
  /** Site, client, company, inspector, contact line, template name, keyword and markup label. */
  shortTextLength: 200,
  /** Note, transcript and visit summary. */
  noteLength: 20_000,
  photosPerFinding: 50,
  voiceNoteSeconds: 10 * 60,
  itemsPerList: 2_000,
  keywordsPerItem: 200,
  pastedListLength: 200_000,
  photosPerReport: 3_000,
  backupEntries: 500_000,
  backupDumpBytes: 256 * MEGABYTE,
  lowStorageBytes: 500 * MEGABYTE,
  freeCaptures: 30,
  transcriptionAttempts: 3,
  activeVisitIdleHours: 12,
  recentlyDeletedDays: 30,
  purgeGraceDays: 7,
  backupPromptDays: 14,
} as const;
