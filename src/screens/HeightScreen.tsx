import type { ReactElement } from 'react';

import { HeightCard } from '@/components/editor/HeightCard';
import { Button } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Page, PageHeader } from '@/components/ui/Page';
import { Footnote } from '@/components/ui/Section';
import { useProfile } from '@/context/profile';
import { useAction } from '@/hooks/useAction';
import { useFormExit } from '@/hooks/useFormExit';
import { useHeightForm } from '@/hooks/useHeightForm';
import { useUpdateProfile } from '@/hooks/useProfileWrite';
import { common } from '@/locales/common';
import { editor } from '@/locales/editor';
import { explain } from '@/services/failure';
import { haptics } from '@/services/haptics';
import { toast } from '@/services/toast';

export function HeightScreen(): ReactElement {
  const profile = useProfile();
  const form = useHeightForm(profile.heightCm, profile.unitSystem);
  const exit = useFormExit(form.unsaved);
  const update = useUpdateProfile();

  const save = useAction(async () => {
    const heightCm = form.submit();
    if (heightCm === null) return;
    await update({ heightCm });
    haptics.saved();
    toast.done(editor.heightSaved);
    exit.leave();
  });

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
      <HeightCard form={form} onSubmit={save.run} />
      <Footnote text={editor.heightEffect} />
    </Page>
  );
}
