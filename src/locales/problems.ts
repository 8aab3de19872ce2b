export const measures = {
  weight: {
    name: 'Weight',
    major: 'Stones',
    minor: 'Pounds',
    notNumber: 'Weight must be a number.',
    outOfRange: (range: string, min: string, max: string): string => `Weight must be in the range ${range}.`,
    partMajor: 'Enter whole stones, and the rest as pounds.',
    tooManyMinor: 'Pounds must be under 14.',
  },
  waist: {
    name: 'Waist',
    notNumber: 'Waist must be a number.',
    outOfRange: (range: string, min: string, max: string): string => `Waist must be in the range ${range}.`,
  },
  height: {
    name: 'Height',
    major: 'Feet',
    minor: 'Inches',
    notNumber: 'Height must be a number.',
    outOfRange: (range: string, min: string, max: string): string =>
      `Height must be between ${min} and ${max}.`,
    partMajor: 'Enter whole feet, and the rest as inches.',
    tooManyMinor: 'Inches must be under 12.',
    missing: 'Type your height or slide the ruler.',
  },
} as const;

export const entryProblems = {
  noDate: (year: number): string => 'This is not a real date and time.',
  future: (year: number): string => 'The date and time cannot be in the future.',
  tooOld: (year: number): string => `The date cannot be before ${year}.`,
  tooLong: (most: number): string => `A note holds up to ${most} characters.`,
  empty: 'Enter a weight, a waist or both.',
} as const;
