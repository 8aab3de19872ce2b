export const faults = {
  otherTab: {
    title: 'Evenkeel is open in another tab',
    detail: 'Your data can be open in one tab at a time. Close the other one, then retry.',
  },
  newerVersion: {
    title: 'Your data is from a newer version',
    detail: 'Update Evenkeel to open it. Nothing has been changed or deleted.',
  },
  migration: {
    title: 'Your data could not be updated',
    detail: 'The update was undone, so nothing is lost. Check that the device has free space, then retry.',
  },
  unreadable: {
    title: 'Your data could not be opened',
    detail: 'Nothing has been changed or deleted. Check that the device has free space, then retry.',
  },
  space: {
    title: 'The device is out of storage space',
    detail: 'Nothing has been changed or deleted. Free some space, then retry.',
  },
  crash: {
    title: 'Something went wrong',
    detail: 'This screen could not be shown. Your saved entries are safe.',
  },
  read: {
    title: 'Your entries could not be read',
    detail: 'Nothing has been changed or deleted.',
  },
} as const;
