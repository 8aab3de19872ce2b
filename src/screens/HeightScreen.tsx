import type { ReactElement } from 'react';

import { RulerCard } from '@/components/editor/RulerCard';
import { useAmountForm } from '@/components/editor/useAmountForm';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Page, PageHeader } from '@/components/ui/Page';
import { Footnote } from '@/components/ui/Section';
import { useLocale } from '@/context/locale';
import { useProfile } from '@/context/profile';
import { useUpdateProfile } from '@/hooks/data/profile';
import { useFailure } from '@/hooks/useFailure';
import { useMeasure } from '@/hooks/useQuantity';
import { useSave } from '@/hooks/useSave';

export function HeightScreen(): ReactElement {
  const { t } = useLocale();
  const { explain } = useFailure();
  const profile = useProfile();
  const form = useAmountForm(useMeasure('heightCm'), profile.heightCm, t('measures.height.missing'));
  const update = useUpdateProfile();

  const save = useSave(
    async () => {
      const heightCm = form.submit();
      if (heightCm === null) return null;
      await update({ heightCm });
      return t('editor.heightSaved');
    },
    { unsaved: form.value !== profile.heightCm },
  );

  return (
    <Page
      header={<PageHeader modal title={t('editor.heightTitle')} />}
      footer={
        <>
          <InlineError message={!!save.error && explain(t('editor.saveFailed'), save.error)} centered />
          <Button label={t('common.save')} onPress={save.run} />
        </>
      }
    >
      <RulerCard field={form} resting={profile.heightCm} onSubmit={save.run} />
      <Footnote text={t('editor.heightEffect')} />
    </Page>
  );
}
