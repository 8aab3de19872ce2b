import { useState } from 'react';

import type { TextField } from '@/components/editor/fields';
import { useAmountForm, type AmountForm } from '@/components/editor/useAmountForm';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { useServices } from '@/context/services';
import { dayOf, fromIsoDate, noonOf, startOf, toIsoDate } from '@/domain/days';
import type { Instant } from '@/domain/model';
import { checkMoment } from '@/domain/validation';
import { useChangeSetting, useUpdateProfile } from '@/hooks/data/profile';
import { readStartWeight, useStartWeight } from '@/hooks/data/readings';
import { useAction } from '@/hooks/useAction';
import { useEntryMessages } from '@/hooks/useEntryMessages';
import { useFailure } from '@/hooks/useFailure';
import { useMeasure } from '@/hooks/useQuantity';
import { useSave } from '@/hooks/useSave';
import { toast } from '@/services/toast';

interface GoalForm {
  weight: AmountForm;
  date: TextField;
  /** Undefined while it is being read, and null before the first weight. */
  startKg: number | null | undefined;
  error: string | false;
  save(): void;
  remove(): void;
}

export function useGoalForm(): GoalForm {
  const { t, today } = useLocale();
  const { repository } = useServices();
  const { explain } = useFailure();
  const [goal] = useState(useProfile().goal);
  const update = useUpdateProfile();
  const change = useChangeSetting();
  const messagesOf = useEntryMessages();
  const weight = useAmountForm(
    useMeasure('weightKg', { name: t('goal.weight') }),
    goal?.weightKg ?? null,
    t('goal.missing'),
  );
  const [picked, setPicked] = useState<Instant>();

  const opened = goal ? fromIsoDate(goal.since) : today;
  const since = picked === undefined ? opened : dayOf(picked);
  const problem = checkMoment(startOf(since), new Date());
  const keptKg = since === opened ? goal?.startKg : null;
  const readKg = useStartWeight(problem ? undefined : since);

  const save = useSave(
    async () => {
      const weightKg = weight.submit();
      if (weightKg === null || problem) return null;
      const startKg = keptKg ?? (await readStartWeight(repository, since, today));
      await update({ goal: { weightKg, since: toIsoDate(since), startKg } });
      return t('goal.saved');
    },
    { unsaved: weight.value !== (goal?.weightKg ?? null) || since !== opened },
  );
  const remove = useAction(async () => {
    await update({ goal: null });
    toast.offer({
      kind: 'success',
      message: t('goal.removed'),
      label: t('common.undo'),
      run: () => change({ goal }),
    });
    save.leave();
  });
  const failure = save.error ?? remove.error;

  return {
    weight,
    date: {
      text: picked ?? noonOf(opened).toISOString(),
      error: messagesOf({ takenAt: problem }).takenAt,
      onChange: setPicked,
    },
    startKg: problem ? null : (keptKg ?? readKg),
    error: !!failure && explain(t('editor.saveFailed'), failure),
    save: save.run,
    remove: remove.run,
  };
}
