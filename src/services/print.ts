import { getLocales } from 'expo-localization';
import { printAsync } from 'expo-print';

import { hasCode } from './errorCode';

/** In points. Android's dialog has its own choice of paper. */
const PAPER = { letter: { width: 612, height: 792 }, a4: { width: 595, height: 842 } };
const MARGINS = { top: 34, right: 34, bottom: 34, left: 34 };
const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'PH', 'VE'];

/** The system's dialog, which also saves a PDF. Unlike `printToFileAsync`, it leaves no file in the cache. */
export async function printPage(html: string): Promise<void> {
  const paper = LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '') ? PAPER.letter : PAPER.a4;
  try {
    await printAsync({ html, ...paper, margins: MARGINS });
  } catch (error) {
    // How iOS says that the dialog was closed.
    if (!hasCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
  }
}
