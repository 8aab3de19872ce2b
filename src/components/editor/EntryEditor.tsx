import type { ReactElement } from 'react';

import { Button, RoundButton } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Page, PageHeader } from '@/components/ui/Page';
import { useLocale } from '@/context/locale';

import { DetailsCard } from './DetailsCard';
import { useEditor, type EditorSubject } from './useEditor';
import { WeightCard } from './WeightCard';

export function EntryEditor(subject: EditorSubject): ReactElement {
  const { t } = useLocale();
  const { form, place, error, save, remove } = useEditor(subject);
  const isNew = !subject.entry;

  return (
    <Page
      header={
        <PageHeader modal title={isNew ? t('common.add') : t('editor.editTitle')}>
          {!isNew && (
            <RoundButton label={t('common.delete')} icon="trash-outline" tone="danger" onPress={remove} />
          )}
        </PageHeader>
      }
      footer={
        <>
          <InlineError message={error} centered />
          <Button label={t('common.save')} onPress={save} />
        </>
      }
    >
      <WeightCard field={form.weightKg} place={place} autoFocus={isNew} onSubmit={save} />
      <DetailsCard form={form} place={place} onSubmit={save} />
    </Page>
  );
}
