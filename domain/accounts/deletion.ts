/** A member's data is removed within this many days of their request. */
export const DELETION_DEADLINE_DAY_COUNT = 30;
