import { getGatewayState } from '@pickup/core/contract/notices';
import { closesOnlyKakao, explainFailure, type Trouble } from '@pickup/core/messages/fail-reasons';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { useLanguage, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { noticeText } from './text';

function effectOf(reason: Trouble): 'away' | 'capped' | 'smsOnly' | 'stopped' {
  if (reason === 'gateway_unavailable') return 'away';
  if (reason === 'daily_cap') return 'capped';
  return closesOnlyKakao(reason) ? 'smsOnly' : 'stopped';
}

/** For administrators: the fault of the gateway or its account that is holding up messages, if any. */
export function GatewayBanner(): ReactNode {
  const t = useText(noticeText).trouble;
  const language = useLanguage();
  const reason = useAnswer(getGatewayState).data?.trouble?.reason;
  if (!reason) return null;
  return (
    <Banner
      testID="gateway-banner"
      tone="danger"
      title={explainFailure(reason, language)}
      message={t[effectOf(reason)]}
    />
  );
}
