export const common = {
  appName: 'Evenkeel',
  tabs: { Today: 'Today', Progress: 'Progress', History: 'History', Settings: 'Settings' },
  add: 'Add measurement',
  addWithPlus: '+ Add measurement',
  save: 'Save',
  cancel: 'Cancel',
  back: 'Back',
  delete: 'Delete',
  undo: 'Undo',
  dismiss: 'Dismiss',
  retry: 'Retry',
  loading: 'Loading',
  noData: 'No data',
  noValue: '–',
  soFar: 'so far',
  healthyRangeAt: (height: string): string => `Healthy range at ${height}`,
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
  },
} as const;

/** `count` is already formatted. */
export function counted(count: string, one: string, many: string): string {
  return `${count} ${count === '1' ? one : many}`;
}

export function entries(count: string): string {
  return counted(count, 'entry', 'entries');
}
