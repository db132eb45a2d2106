import { ApiError, isErrorCode, type ErrorCode } from '@pickup/core/api-error';
import { seoulTime } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { commonText, errorText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Inline } from '@/ui/layout';
import type { SendRow } from '../sends/pending-send';
import { sendQueue } from '../sends/use-sends';
import { boardText } from '../text';

export const refusalText = (code: ErrorCode): string => errorText(new ApiError(code));

/** A send that did not go, or not for everyone. It stays until a person deals with it. */
export function RedRow({ send }: { send: SendRow }): ReactNode {
  const t = useText(boardText);
  const common = useText(commonText);
  const { localId, problem, students } = send;
  const what = `${seoulTime(send.tappedAt)} ${common.event[send.type]}`;
  const dismiss = (
    <Button kind="plain" label={t.dismiss} onPress={() => sendQueue().dismiss(localId)} />
  );

  if (problem === null) {
    const lines = send.skipped.map(({ studentId, reason }) => {
      const name = students.find(({ id }) => id === studentId)?.name ?? '';
      return `${name}: ${reason ? refusalText(reason) : t.notSent}`;
    });
    return (
      <Banner
        tone="danger"
        testID="red-row"
        title={t.leftOut}
        message={[what, ...lines].join('\n')}
      >
        {dismiss}
      </Banner>
    );
  }

  const refused = isErrorCode(problem);
  return (
    <Banner
      tone="danger"
      testID="red-row"
      title={refused ? refusalText(problem) : t.problem[problem]}
      message={`${students.map(({ name }) => name).join(', ')} · ${what}`}
    >
      <Inline>
        {dismiss}
        {(!refused || problem === 'rate_limited') && (
          <Button
            kind="danger"
            icon="refresh"
            label={t.retry}
            testID="retry"
            onPress={() => sendQueue().retry(localId)}
          />
        )}
      </Inline>
    </Banner>
  );
}
