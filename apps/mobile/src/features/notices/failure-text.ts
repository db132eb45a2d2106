import type { Notice } from '@pickup/core/contract/notice';
import { explainFailure } from '@pickup/core/messages/fail-reasons';
import { currentLanguage } from '@/text';

/** Why a notice failed, in the user's language. */
export const failureText = ({ failReason }: Pick<Notice, 'failReason'>): string =>
  explainFailure(failReason, currentLanguage());
