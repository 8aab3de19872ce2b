import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DetailsCard } from '@/components/editor/DetailsCard';
import { WeightCard } from '@/components/editor/WeightCard';
import { Button, RoundButton } from '@/components/ui/Button';
import { InlineError } from '@/components/ui/InlineError';
import { Page, PageHeader } from '@/components/ui/Page';
import { useEditor, type EditorTarget } from '@/hooks/useEditor';
import { common } from '@/locales/common';
import { editor } from '@/locales/editor';

export function EditorScreen({ route }: StaticScreenProps<EditorTarget>): ReactElement {
  const { form, error, save, remove } = useEditor(route.params);
  const isNew = !route.params.entry;

  return (
    <Page
      header={
        <PageHeader modal title={isNew ? common.add : editor.editTitle}>
          {!isNew && (
            <RoundButton label={common.delete} icon="trash-outline" tone="danger" onPress={remove} />
          )}
        </PageHeader>
      }
      footer={
        <>
          <InlineError message={error} centered />
          <Button label={common.save} onPress={save} />
        </>
      }
    >
      <WeightCard field={form.field('weightKg')} weightKg={form.weightKg} autoFocus={isNew} onSubmit={save} />
      <DetailsCard
        waist={form.field('waistCm')}
        takenAt={form.field('takenAt')}
        note={form.field('note')}

        onSubmit={save}
      />
    </Page>
  );
}
