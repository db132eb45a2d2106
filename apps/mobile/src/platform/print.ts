import { printAsync } from 'expo-print';

/** Opens the system's print dialog for a whole HTML document. */
export const printPage = (html: string): Promise<void> => printAsync({ html });
