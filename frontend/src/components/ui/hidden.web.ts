/** Unlike opacity, this also takes the content away from the keyboard and the page search. */
export const HIDDEN = { visibility: 'hidden' };
