import type { Choices } from '@pickup/core/contract/family';
import {
  endGuardianSignIns,
  getGuardianChoices,
  inviteGuardian,
  makeGuardianChoices,
  type ListedGuardian,
} from '@pickup/core/contract/guardians';
import { formatMobile } from '@pickup/core/phone';
import { seoulDay } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnswer, useCall } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { NoticeBoxes } from './notice-boxes';
import { approachText, familiesText } from './text';

export const contactOf = ({ name, phone }: ListedGuardian): string =>
  `${name} ${formatMobile(phone)}`;

export const openConsents = (): void => router.push('/admin/students/consent');

/** The guardian's own settings, for staff to change on their word. Each tick is saved at once. */
function ChoiceBoxes({ id }: { id: string }): ReactNode {
  const t = useText(familiesText);
  const approachWords = useText(approachText);
  const choices = useAnswer(getGuardianChoices, { params: { id } });
  const saving = useCall(makeGuardianChoices);

  const box = (label: string, checked: boolean, flipped: Partial<Choices>): ReactNode => (
    <Checkbox
      key={label}
      label={label}
      checked={checked}
      disabled={saving.isPending}
      onChange={() => saving.mutate({ params: { id }, body: flipped })}
    />
  );

  return (
    <Loaded query={choices}>
      {({ mutedTypes, approach }) => (
        <>
          <ErrorBanner error={saving.error} />
          <Section title={t.notices}>
            <NoticeBoxes
              muted={mutedTypes}
              disabled={saving.isPending}
              onChange={(muted) => saving.mutate({ params: { id }, body: { mutedTypes: muted } })}
            />
          </Section>
          {approach.length > 0 && (
            <Section title={approachWords.title}>
              <View>
                {approach.map(({ leg, wanted }) =>
                  box(approachWords[leg], wanted, { approach: [{ leg, wanted: !wanted }] }),
                )}
              </View>
            </Section>
          )}
        </>
      )}
    </Loaded>
  );
}

interface GuardianSheetProps {
  guardian: ListedGuardian;
  onClose: () => void;
}

export function GuardianSheet({ guardian, onClose }: GuardianSheetProps): ReactNode {
  const { id, studentName, opensBy, invitedAt, signIns } = guardian;
  const t = useText(familiesText);
  const { day } = useText(commonText);
  const inviting = useCall(inviteGuardian);
  const ending = useCall(endGuardianSignIns);

  const footer = opensBy ? (
    <Button
      icon="message"
      label={invitedAt || signIns.length > 0 ? t.sendAgain : t.send}
      busy={inviting.isPending}
      onPress={() => inviting.mutate({ params: { id } }, { onSuccess: () => toast(t.sent) })}
    />
  ) : (
    <Button
      label={t.recordConsent}
      onPress={() => {
        onClose();
        openConsents();
      }}
    />
  );

  return (
    <Sheet title={`${studentName} · ${contactOf(guardian)}`} onClose={onClose} footer={footer}>
      <ErrorBanner error={inviting.error ?? ending.error} />
      {opensBy === 'proof' && <Banner title={t.byProof} />}
      {signIns.length > 0 && (
        <Section title={t.signIns}>
          <View>
            {signIns.map((signIn) => (
              <Row
                key={signIn.id}
                title={signIn.device || t.browser}
                detail={t.lastUsed(day(seoulDay(signIn.seenAt)))}
                end={
                  <Button
                    label={t.end}
                    disabled={ending.isPending}
                    onPress={() =>
                      ending.mutate({ params: { id }, query: { signInId: signIn.id } })
                    }
                  />
                }
              />
            ))}
          </View>
        </Section>
      )}
      <ChoiceBoxes id={id} />
    </Sheet>
  );
}
