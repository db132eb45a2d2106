import { setLocationConsent } from '@pickup/core/contract/accounts';
import type { LocationConsent } from '@pickup/core/contract/user';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { perform } from '@/log/perform';
import { currentUser, keepUser } from '@/session';
import { useMutation, type UseMutationResult } from '@/shaken/react-query';
import { useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { locationText } from './text';

export function useConsentChange(): UseMutationResult<void, Error, LocationConsent> {
  return useMutation({
    async mutationFn(answer) {
      if (currentUser()?.academyId) await perform({ kind: 'consent', ...answer });
      else await keepUser(await call(setLocationConsent, { body: answer }));
    },
  });
}

interface ConsentSheetProps {
  /** They have agreed to a point every 30 seconds, and a refusal leaves that as it is. */
  renewing?: boolean;
  onAnswered: (granted: boolean) => void;
  onClose: () => void;
}

/** The consent that the law asks for, which the phone's own permission is not. */
export function ConsentSheet({
  renewing = false,
  onAnswered,
  onClose,
}: ConsentSheetProps): ReactNode {
  const t = useText(locationText).consent;
  const consent = useConsentChange();
  return (
    <Sheet
      title={renewing ? t.renewal.question : t.question}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={consent.error} />
          <Button
            large
            kind="primary"
            label={t.agree}
            busy={consent.isPending}
            onPress={() =>
              consent.mutate({ granted: true, live: true }, { onSuccess: () => onAnswered(true) })
            }
          />
          <Button
            label={renewing ? t.renewal.decline : t.decline}
            disabled={consent.isPending}
            // A refusal holds even if the server cannot be told, and the question then comes again.
            onPress={() =>
              consent.mutate(
                { granted: renewing, live: false },
                { onSettled: () => onAnswered(renewing) },
              )
            }
          />
        </>
      }
    >
      <Column gap={0}>
        <Row icon="pin" {...t.what} />
        <Row icon="eye" {...t.live} />
        <Row icon="people" {...t.who} />
        <Row icon="lock" {...t.howLong} />
      </Column>
      <Text variant="small" color="inkSoft">
        {t.choice}
      </Text>
    </Sheet>
  );
}
