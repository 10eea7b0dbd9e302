export const EXPORT_TITLE = 'Export backup';
export const RESTORE_TITLE = 'Restore backup';
