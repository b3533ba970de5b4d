export { FieldLayout as default } from '@/domains/shell/FieldLayout';

// A screen opened by a link still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
