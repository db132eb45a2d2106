import { printAsync } from 'expo-print';

/** Opens the system's print dialog for a whole HTML document. */
export const printPage = (html: string): Promise<void> =>
  printAsync({ html }).catch((error: unknown) => {
    // iOS reports a dialog that was merely closed as a failure.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
