import { useState, type ReactNode } from 'react';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ConsentSheet } from './consent-sheet';
import { locationText } from './text';

/** Asks someone who agreed to a path whether their van may be followed too. It holds up no tap. */
export function LiveConsentBanner(): ReactNode {
  const { consent, settings } = useText(locationText);
  const [step, setStep] = useState<'unread' | 'reading' | 'answered'>('unread');
  if (step === 'answered') return null;
  return (
    <>
      <Banner icon="pin" title={consent.renewal.offer}>
        <Button label={settings.review} onPress={() => setStep('reading')} />
      </Banner>
      {step === 'reading' && (
        <ConsentSheet
          renewing
          onAnswered={() => setStep('answered')}
          onClose={() => setStep('unread')}
        />
      )}
    </>
  );
}
