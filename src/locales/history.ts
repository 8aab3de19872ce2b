export const history = {
  emptyTitle: 'No entries yet.',
  emptyDetail: 'Everything you log is listed here.',
  waist: 'waist',
} as const;
