export const MAX_COLUMN_COUNT = 256;
export const MAX_CELL_COUNT = 2_000_000;
export const MAX_UNPACKED_MEGABYTES = 32;
export const MAX_NAMESAKE_COUNT = 500;
