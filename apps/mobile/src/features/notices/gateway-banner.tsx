import { getGatewayState } from '@pickup/core/contract/notices';
import { closesOnlyKakao, explainFailure } from '@pickup/core/messages/fail-reasons';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useLanguage, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { noticeText } from './text';

/** For administrators: the one fault of the gateway account that is holding up messages, if any. */
export function GatewayBanner(): ReactNode {
  const t = useText(noticeText).trouble;
  const language = useLanguage();
  const reason = useAnswer(getGatewayState).data?.trouble?.reason;
  if (!reason) return null;
  const stopped = reason === 'daily_cap' ? t.capped : t.stopped;
  return (
    <Banner
      testID="gateway-banner"
      tone="danger"
      title={explainFailure(reason, language)}
      message={closesOnlyKakao(reason) ? t.smsOnly : stopped}
    />
  );
}
