import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { checkFileSize, FileRefusal } from '../fileProblem';

/**
 * The archive is unpacked here, where its size can be checked first, and handed on uncompressed. Left to itself the
 * reader would unpack a large sheet in a web worker, which Hermes does not have.
 */
export async function readWorkbook(bytes: Uint8Array): Promise<{ sheet: string; data: unknown[][] }[]> {
  const isPart = ({ name }: { name: string }): boolean => /^xl\/.*\.(xml|rels)$/.test(name);
  try {
    let size = 0;
    unzipSync(bytes, {
      filter: (file) => {
        if (isPart(file)) size += file.originalSize;
        return false;
      },
    });
    if (size === 0) throw new FileRefusal('archive');
    checkFileSize(size, 'tooLargeUnpacked');
    return await readXlsxFile(zipSync(unzipSync(bytes, { filter: isPart }), { level: 0 }));
  } catch (error) {
    throw error instanceof FileRefusal ? error : new FileRefusal('badWorkbook', 0, error);
  }
}
