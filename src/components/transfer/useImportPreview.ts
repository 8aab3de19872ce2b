import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { HeldFile } from '@/context/pickedFile';
import { useServices } from '@/context/services';
import { checkFileSize } from '@/domain/transfer/fileProblem';
import { isAnswered, previewImport, type ImportPreview } from '@/domain/transfer/preview';
import { scanFile, type Answers, type Question, type ScannedFile } from '@/domain/transfer/scan';
import { runJob } from '@/services/runJob';

/** A file's contents leave memory with its screen, and are too large to compare. */
const SHORT_LIVED = { gcTime: 0, structuralSharing: false } as const;

interface ImportState {
  questions: Question[];
  answers: Answers;
  answer(about: keyof Answers, option: Question['options'][number]): void;
  waitingForAnswer: boolean;
  preview?: ImportPreview;
  /** What is wrong with the file. */
  error: Error | null;
  /** Given while the stored entries cannot be read. */
  retry?: () => void;
}

async function scan(file: HeldFile): Promise<ScannedFile> {
  checkFileSize(file.size);
  return runJob(scanFile(await file.read(), new Date()));
}

export function useImportPreview(file: HeldFile): ImportState {
  const { repository } = useServices();
  const [answers, setAnswers] = useState<Answers>({});

  const scanned = useQuery({ ...SHORT_LIVED, queryKey: ['importScan', file.id], queryFn: () => scan(file) });
  const settled = scanned.data && isAnswered(scanned.data, answers) ? scanned.data : undefined;
  const stored = useQuery({
    ...SHORT_LIVED,
    queryKey: ['importStored', file.id],
    queryFn: async () => (await repository.mapMeasurements((page) => page)).flat(),
    enabled: scanned.isSuccess,
  });
  const entries = stored.data;
  const preview = useQuery({
    ...SHORT_LIVED,
    queryKey: ['importPreview', file.id, answers],
    queryFn:
      settled && entries ? () => runJob(previewImport(settled, answers, entries, new Date())) : skipToken,
  });

  return {
    questions: scanned.data?.questions ?? [],
    answers,
    answer: (about, option) => setAnswers((given) => ({ ...given, [about]: option })),
    waitingForAnswer: scanned.isSuccess && !settled,
    preview: preview.data,
    error: scanned.error ?? preview.error,
    retry: stored.isError ? () => void stored.refetch() : undefined,
  };
}
