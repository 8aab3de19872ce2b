import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice, ReadFailure } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { Footnote } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocale } from '@/context/locale';
import type { HeldFile } from '@/context/pickedFile';
import { FILE_LIMITS, FileRefusal } from '@/domain/transfer/fileProblem';
import { usePickFile } from '@/hooks/usePickFile';

import { PreviewCard } from './PreviewCard';
import { Questions } from './Questions';
import { ReadAs } from './ReadAs';
import { SkippedLines } from './SkippedLines';
import { useImportPreview } from './useImportPreview';
import { useImportWrite } from './useImportWrite';
import { WorkButton } from './WorkButton';

export function ImportFile({ file }: { file: HeldFile }): ReactElement {
  const { t } = useLocale();
  const { reading, working, answers, answer, error, retry } = useImportPreview(file);
  const preview = reading?.preview;
  const write = useImportWrite();
  const pickFile = usePickFile();

  function footer(): ReactElement {
    const entries = preview?.entries;
    if (error || entries?.length === 0)
      return <Button label={t('transfer.chooseAnother')} onPress={pickFile} />;
    const waiting = write.busy
      ? t('transfer.importing')
      : !working
        ? t('transfer.answerToContinue')
        : t('transfer.reading');
    const ready = entries && !working && !write.busy;
    return (
      <WorkButton
        done={write.busy ? write.done : undefined}
        disabled={!ready}
        label={ready ? t('transfer.confirm', { count: entries.length }) : waiting}
        onPress={() => write.run(entries ?? [])}
      />
    );
  }

  return (
    <Page header={<PageHeader title={t('transfer.import')} />} footer={!retry && footer()}>
      {error && (
        <Notice
          icon="alert-circle"
          tint="coral"
          title={t('transfer.refused')}
          detail={
            error instanceof FileRefusal
              ? t(`transfer.refusals.${error.problem}`, {
                  line: error.line,
                  ...FILE_LIMITS,
                })
              : t('transfer.pickFailed')
          }
        />
      )}
      {retry && <ReadFailure onRetry={retry} />}
      {!reading && !error && !retry && <Skeleton card height={220} />}
      {reading && !preview && <Questions choices={reading.choices} answers={answers} onAnswer={answer} />}
      {preview && (
        <>
          <PreviewCard preview={preview} />
          <ReadAs reading={reading} onAnswer={answer} />
          {preview.listed.length > 0 && <SkippedLines skipped={preview.listed} />}
        </>
      )}
      <Footnote text={file.name} />
    </Page>
  );
}
