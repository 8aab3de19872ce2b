import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { HeldFile } from '@/context/pickedFile';
import { useServices } from '@/context/services';
import { checkFileSize } from '@/domain/transfer/fileProblem';
import { readSheets } from '@/domain/transfer/grid/readSheets';
import { previewImport, type ImportPreview } from '@/domain/transfer/preview';
import { withAnswer, type Answers, type Choice } from '@/domain/transfer/reading/choices';
import { readAs, type Reading } from '@/domain/transfer/reading/readAs';
import { surveySheets } from '@/domain/transfer/reading/survey';
import type { SurveyedSheet } from '@/domain/transfer/reading/table';
import { runJob } from '@/services/runJob';

/** A file's contents leave memory with its screen, and are too large to compare. */
const SHORT_LIVED = { gcTime: 0, structuralSharing: false } as const;

interface ImportState {
  /** The last one stays while the next is worked out, which `working` tells. */
  reading?: Reading & { preview?: ImportPreview };
  working: boolean;
  answers: Answers;
  answer(choice: Choice, id: string): void;
  /** What is wrong with the file. */
  error: Error | null;
  /** Given while the stored entries cannot be read. */
  retry?: () => void;
}

async function survey(file: HeldFile): Promise<SurveyedSheet[]> {
  checkFileSize(file.size);
  return runJob(surveySheets(await readSheets(await file.read(), runJob)));
}

export function useImportPreview(file: HeldFile): ImportState {
  const { repository } = useServices();
  const [answers, setAnswers] = useState<Answers>({});

  const surveyed = useQuery({
    ...SHORT_LIVED,
    queryKey: ['importSurvey', file.id],
    queryFn: () => survey(file),
  });
  const stored = useQuery({
    ...SHORT_LIVED,
    queryKey: ['importStored', file.id],
    queryFn: async () => (await repository.mapMeasurements((page) => page)).flat(),
    enabled: surveyed.isSuccess,
  });
  const [sheets, entries] = [surveyed.data, stored.data];
  const read = useQuery({
    ...SHORT_LIVED,
    queryKey: ['importReading', file.id, answers],
    placeholderData: keepPreviousData,
    queryFn:
      sheets && entries
        ? async () => {
            const reading = await runJob(readAs(sheets, answers, new Date()));
            return {
              ...reading,
              preview: reading.tally && (await runJob(previewImport(reading.tally, entries))),
            };
          }
        : skipToken,
  });

  return {
    reading: read.data,
    working: !read.data || read.isPlaceholderData,
    answers,
    answer: (choice, id) => setAnswers((given) => withAnswer(given, choice, id)),
    error: surveyed.error ?? read.error,
    retry: stored.isError ? () => void stored.refetch() : undefined,
  };
}
