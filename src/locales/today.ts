export const today = {
  bmi: 'Body Mass Index',
  emptyTitle: 'Log your first weight.',
  emptyDetail: 'Your BMI and trends appear here.',
  firstEntry: 'First entry',
  change: (change: string): string => `change ${change}`,
  ring: (date: string, logged: boolean, opens: boolean): string =>
    `${date}, ${logged ? 'logged' : 'nothing logged'}. ${opens ? 'Open the entry' : 'Log this day'}`,
} as const;

export const aboutBmi = {
  title: 'About BMI',
  intro: 'BMI compares weight with height, by one formula for everyone:',
  formula: { metric: 'weight (kg) ÷ height (m)²', imperial: '703 × weight (lb) ÷ height (in)²' },
  bandsAt: (height: string): string => `The four bands at ${height}`,
  below: (value: string): string => `below ${value}`,
  from: (value: string): string => `${value} and up`,
  source:
    'The bands are the World Health Organization’s for adults. BMI is rounded to one decimal, so a weight just outside the healthy range can still read as Healthy.',
  ratio:
    'Your waist divided by your height, in the same unit. At 0.50, the waist is half the height. It does not use your weight, and Evenkeel puts it in no category.',
  adultsTitle: 'The bands are for adults',
  adults:
    'They do not apply to children or teenagers, or during pregnancy. BMI does not tell muscle from fat, and it says nothing about any one person’s health.',
} as const;
