/** In the order in which their results are listed. */
export const SEARCH_KINDS = ['markers', 'birthdays', 'holidays', 'notes', 'events'] as const;
