/** Rows in a list's first page: three screens' worth on a phone. */
export const FIRST_PAGE_SIZE = 24;

export const NEXT_PAGE_SIZE = 100;
