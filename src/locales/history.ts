export const history = {
  emptyTitle: 'No entries yet.',
  emptyDetail: 'Every weight and waist that you log is listed here.',
  waist: 'waist',
} as const;
