import type { BodyField } from '../../model';

export type Topic =
  | 'sheet'
  | 'continues'
  | 'dateColumn'
  | 'timeColumn'
  | 'zone'
  | 'dateOrder'
  | 'year'
  | `${BodyField}Column`
  | `${BodyField}Unit`
  | 'noteColumn'
  | 'person'
  | 'level'
  | 'bodyWeights';

export interface ChoiceOption {
  id: string;
  /** In the file's own words. Without one, `id` is a word of ours. */
  title?: string;
  /** From 1, for a column with no heading. */
  column?: number;
  examples?: string[];
  count?: number;
  /** The usual weight of a group of rows. */
  aboutKg?: number;
}

/** One decision in reading a file. It is a question while nothing is `chosen`, and can always be changed. */
export interface Choice {
  key: string;
  topic: Topic;
  options: ChoiceOption[];
  chosen?: string;
  /** Whether the file leaves it to the person. */
  asked: boolean;
  /** A cell or a heading to judge by. */
  example?: string;
}

/** By each choice's key. */
export type Answers = Record<string, string>;

/** Records a choice, and gives the person's answer, or else what the file itself settles, if anything. */
export type Decide = (
  topic: Topic,
  options: ChoiceOption[],
  settled: string | undefined,
  example?: string,
) => string | undefined;

export const NONE = 'none';

export function decider(choices: Choice[], answers: Answers, scope = ''): Decide {
  return (topic, options, settled, example) => {
    const key = scope + topic;
    const answer = answers[key];
    // Any year can be typed. Another answer lapses once a different choice has taken its option away.
    const chosen = topic === 'year' || options.some(({ id }) => id === answer) ? answer : settled;
    choices.push({ key, topic, options, chosen, example, asked: settled === undefined });
    return chosen;
  };
}

const FOLLOWERS: Partial<Record<Topic, Topic[]>> = {
  dateColumn: ['dateOrder', 'year'],
  weightKgColumn: ['weightKgUnit', 'level', 'bodyWeights'],
  waistCmColumn: ['waistCmUnit'],
};

/** What was said about one sheet or column does not carry over to another. */
export function withAnswer(answers: Answers, { key, topic }: Choice, id: string): Answers {
  const lapsed = (FOLLOWERS[topic] ?? []).map((follower) => key.replace(topic, follower));
  const kept = Object.entries(answers).filter(([other]) => topic !== 'sheet' && !lapsed.includes(other));
  return { ...Object.fromEntries(kept), [key]: id };
}
