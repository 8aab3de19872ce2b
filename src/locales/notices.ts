export const disclaimer = {
  title: 'Disclaimer',
  heading: 'For information only',
  text: 'Evenkeel is for information and education. It offers no medical advice, diagnosis or treatment. For questions about your health, talk to a qualified professional.',
  categories: {
    title: 'Categories are labels',
    detail: 'The BMI bands are general ranges for adults. They are not a judgement of your health.',
  },
  trends: {
    title: 'Trends look back',
    detail:
      'Charts, rates and averages describe what was recorded. They predict nothing and recommend nothing.',
  },
} as const;

export const privacy = {
  title: 'Privacy',
  note: {
    promise: {
      title: 'Nothing leaves this device',
      detail: 'Evenkeel sends nothing, to anyone. It has no account, no server, no analytics and no ads.',
    },
    health: {
      title: 'Health data is only read',
      detail:
        'Steps, active energy, distance and heart rates are read only if you connect them, and only to show them here. They are never stored, changed or shared.',
    },
    files: {
      title: 'A file goes only where you put it',
      detail: 'An export holds your own entries, never health data, and you choose where it goes.',
    },
    backup: {
      title: 'A lost phone loses the history',
      detail:
        'Your entries are kept out of cloud backups and phone transfers. Unless you have exported them, they are gone with the phone.',
    },
    erase: {
      title: 'Deleted means deleted',
      detail:
        '“Delete all my data” overwrites your entries and removes the app’s own copies of exported and imported files.',
    },
  },
} as const;
