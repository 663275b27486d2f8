import type { PageRange } from '@linnet/core/model/ListQuery';

/** The number of rows that a list reads at a time. */
export const PAGE_SIZE = 60;

export const FIRST_PAGE: PageRange = { offset: 0, limit: PAGE_SIZE };
