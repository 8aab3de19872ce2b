import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconDisc } from '@/components/ui/Icon';
import { Notice, ReadFailure } from '@/components/ui/Notice';
import { Page, PageHeader } from '@/components/ui/Page';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row, RowGroup } from '@/components/ui/Row';
import { Skeleton } from '@/components/ui/Skeleton';
import { useLocale } from '@/context/locale';
import type { HeldFile } from '@/context/pickedFile';
import { FileRefusal, MAX_FILE_MEGABYTES, MAX_FILE_ROWS } from '@/domain/transfer/fileProblem';
import { usePickFile } from '@/hooks/usePickFile';

import { PreviewCards } from './PreviewCards';
import { QuestionCard } from './QuestionCard';
import { useImportPreview } from './useImportPreview';
import { useImportWrite } from './useImportWrite';

export function ImportFile({ file }: { file: HeldFile }): ReactElement {
  const { t } = useLocale();
  const { questions, answers, answer, waitingForAnswer, preview, error, retry } = useImportPreview(file);
  const write = useImportWrite();
  const pickFile = usePickFile();

  function footer(): ReactElement {
    const entries = preview?.entries;
    if (error || entries?.length === 0)
      return <Button label={t('transfer.chooseAnother')} onPress={pickFile} />;
    const waiting = write.busy
      ? t('transfer.importing')
      : waitingForAnswer
        ? t('transfer.answerToContinue')
        : t('transfer.reading');
    const ready = entries && !write.busy;
    return (
      <View style={styles.footer}>
        {write.busy && <ProgressBar label={t('transfer.importing')} done={write.done} />}
        <Button
          disabled={!ready}
          label={ready ? t('transfer.confirm', { count: entries.length }) : waiting}
          onPress={() => write.run(entries ?? [])}
        />
      </View>
    );
  }

  return (
    <Page header={<PageHeader title={t('transfer.import')} />} footer={!retry && footer()}>
      <RowGroup>
        <Row lead={<IconDisc icon="document-text" tint="blue" />} title={file.name} />
      </RowGroup>
      {error && (
        <Notice
          icon="alert-circle"
          tint="coral"
          title={t('transfer.refused')}
          detail={
            error instanceof FileRefusal
              ? t(`transfer.refusals.${error.problem}`, {
                  line: error.line,
                  megabytes: MAX_FILE_MEGABYTES,
                  rows: MAX_FILE_ROWS,
                })
              : t('transfer.pickFailed')
          }
        />
      )}
      {retry && <ReadFailure onRetry={retry} />}
      {questions.map((question) => (
        <QuestionCard
          key={question.about}
          question={question}
          answer={answers[question.about]}
          onAnswer={(option) => answer(question.about, option)}
        />
      ))}
      {preview ? (
        <PreviewCards preview={preview} />
      ) : (
        !error && !retry && !waitingForAnswer && <Skeleton card height={124} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 10 },
});
