export const history = {
  emptyTitle: 'No entries yet.',
  emptyDetail: 'Everything you log is listed here.',
  waist: 'waist',
  ahead: 'Dated in the future, so not counted yet',
} as const;
