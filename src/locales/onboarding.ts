export const onboarding = {
  tagline: 'Weight, waist and activity, in one calm view.',
  trend: { title: 'See the trend', detail: 'BMI, healthy range and progress.' },
  privacy: { title: 'Yours alone', detail: 'No account. Nothing leaves this device.' },
  accept: 'I understand',
  step: (number: number, total: number): string => `Step ${number} of ${total}`,
  heightTitle: 'How tall are you?',
  heightDetail: 'Your height sets your BMI and healthy range.',
  next: 'Continue',
  healthTitle: 'Add your activity?',
  healthDetail: (provider: string): string =>
    `Evenkeel can read these from ${provider}, to show beside your weight.`,
  healthPromise: {
    title: 'Read only',
    detail: 'Nothing is written, stored or sent. You choose what to share.',
  },
  skip: 'Skip',
  saveFailed: 'Your profile could not be saved. Try again.',
} as const;
