/** How many rows a preview list shows before it is expanded. */
export const INITIAL_ROW_COUNT = 6;
