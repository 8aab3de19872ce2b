import type { ReactElement } from 'react';

import { RulerCard } from '@/components/editor/RulerCard';
import { useAmountForm } from '@/components/editor/useAmountForm';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Page, PageHeader } from '@/components/ui/Page';
import { Footnote } from '@/components/ui/Section';
import { useProfile } from '@/context/profile';
import { useUpdateProfile } from '@/hooks/data/profile';
import { useMeasure } from '@/hooks/useQuantity';
import { useSave } from '@/hooks/useSave';
import { common } from '@/locales/common';
import { editor } from '@/locales/editor';
import { measures } from '@/locales/problems';
import { explain } from '@/services/failure';

export function HeightScreen(): ReactElement {
  const profile = useProfile();
  const form = useAmountForm(useMeasure('heightCm'), profile.heightCm, measures.height.missing);
  const update = useUpdateProfile();

  const save = useSave(
    async () => {
      const heightCm = form.submit();
      if (heightCm === null) return null;
      await update({ heightCm });
      return editor.heightSaved;
    },
    { unsaved: form.value !== profile.heightCm },
  );

  return (
    <Page
      header={<PageHeader modal title={editor.heightTitle} />}
      footer={
        <>
          <InlineError message={!!save.error && explain(editor.saveFailed, save.error)} centered />
          <Button label={common.save} onPress={save.run} />
        </>
      }
    >
      <RulerCard field={form} resting={profile.heightCm} onSubmit={save.run} />
      <Footnote text={editor.heightEffect} />
    </Page>
  );
}
