export const history = {
  emptyTitle: 'No entries yet.',
  emptyDetail: 'Everything you log is listed here.',
  waist: 'waist',
  waistOf: (value: string): string => `waist ${value}`,
  ahead: 'Dated in the future, so not counted yet',
} as const;
