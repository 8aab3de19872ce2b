import { useLocale } from '@/context/locale';
import { useProfile, useProfileIfAny } from '@/context/profile';
import { readAmount, type AmountDraft } from '@/domain/amountDraft';
import { METRICS, type Metric } from '@/domain/metrics';
import type { Bounds } from '@/domain/model';
import { SYSTEM_UNITS, unitsOf } from '@/domain/unitChoice';
import { fromUnit, UNITS, type Unit } from '@/domain/units';
import { shownLimits, type Limited, type ValueProblem } from '@/domain/validation';
import { createQuantity, type Quantity } from '@/locales/quantity';

const MEASURES = { weightKg: 'weight', waistCm: 'waist', heightCm: 'height' } as const;

/** Shows a metric in the user's unit. */
export function useQuantity(metric: Metric): Quantity {
  const locale = useLocale();
  // Inside the call below, this would keep the React Compiler from memoizing it, and so every chart.
  const profile = useProfile();
  return createQuantity(METRICS[metric].unit(unitsOf(profile)), locale);
}

/** A quantity that a person enters. */
export interface Measure extends Quantity {
  name: string;
  /** The accessible name of each of its fields. */
  labels: string[];
  /** In its unit. */
  limits: Bounds;
  textsOf(draft: AmountDraft | null): readonly string[];
  read(draft: AmountDraft): number | null | ValueProblem;
  explain(problem: ValueProblem): string;
}

/** Shows, parses and limits a stored field, in the user's unit and by its own name unless others are given. */
export function useMeasure(field: Limited, given: { unit?: Unit; name?: string } = {}): Measure {
  const locale = useLocale();
  const { t } = locale;
  const profile = useProfileIfAny();
  const kind = MEASURES[field];
  const unit = given.unit ?? (profile ? unitsOf(profile) : SYSTEM_UNITS.metric)[kind];
  const quantity = createQuantity(unit, locale, kind === 'height');
  const limits = shownLimits(field, unit);
  const name = given.name ?? t(`measures.${kind}.name`);

  return {
    ...quantity,
    name,
    limits,
    labels:
      kind !== 'waist' && UNITS[unit].minor
        ? [t(`measures.${kind}.major`), t(`measures.${kind}.minor`)]
        : quantity.symbols.map((symbol) => `${name}, ${symbol}`),
    read: (draft) => readAmount(draft, field, unit),
    textsOf: (draft) =>
      typeof draft === 'number'
        ? quantity.parts(draft).map(({ value }) => value)
        : (draft ?? quantity.symbols.map(() => '')),
    explain: (problem) => {
      if (problem !== 'outOfRange')
        return kind === 'waist' ? t('measures.waist.notNumber') : t(`measures.${kind}.${problem}`);
      const plain = createQuantity(unit, locale, true);
      const [min, max] = [fromUnit(limits.min, unit), fromUnit(limits.max, unit)];
      return t(`measures.${kind}.outOfRange`, {
        range: plain.range({ min, max }),
        min: plain.text(min),
        max: plain.text(max),
      });
    },
  };
}
