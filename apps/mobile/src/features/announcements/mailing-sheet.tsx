import {
  announce,
  previewAnnouncement,
  type Announcement,
  type Mailing,
} from '@pickup/core/contract/announcements';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { change, useAnswer } from '@/api/queries';
import { newId } from '@/platform/ids';
import { useMutation, type UseQueryResult } from '@/shaken/react-query';
import { commonText, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet, type SheetProps } from '@/ui/sheet';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { RADIUS, useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { announcementText } from './text';

interface MailingSheetProps extends Omit<SheetProps, 'footer'> {
  preview: UseQueryResult<Mailing>;
  /** The press does something even when there is nobody to tell. */
  changesPlan?: boolean;
  send: () => Promise<Mailing>;
  onSent: () => void;
}

/** Shows how many messages a press makes, and one of them, before any is sent. */
export function MailingSheet(props: MailingSheetProps): ReactNode {
  const { title, preview, changesPlan = false, send, onSent, onClose, children } = props;
  const t = useText(announcementText);
  const common = useText(commonText);
  const colors = useColors();
  const sending = useMutation({
    mutationFn: send,
    onSuccess({ messages }) {
      toast(t.sent(messages));
      onSent();
    },
  });
  const count = preview.data?.messages ?? 0;
  const footer = (
    <>
      <ErrorBanner error={sending.error} />
      {preview.data && (count > 0 || changesPlan) && (
        <Button
          kind="primary"
          label={count > 0 ? t.send(count) : t.changeOnly}
          busy={sending.isPending}
          onPress={() => sending.mutate()}
        />
      )}
      <Button kind="plain" label={common.cancel} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
      <Loaded query={preview}>
        {(mailing) =>
          mailing.example === null ? (
            <Text variant="strong">{t.nobody}</Text>
          ) : (
            <>
              <Text variant="strong">{t.count(mailing.children, mailing.messages)}</Text>
              <View style={[styles.example, { backgroundColor: colors.sunken }]}>
                <Text variant="small" color="inkSoft">
                  {t.example}
                </Text>
                <Text>{mailing.example}</Text>
              </View>
            </>
          )
        }
      </Loaded>
    </Sheet>
  );
}

interface ReviewSheetProps extends Pick<MailingSheetProps, 'title' | 'onSent' | 'onClose'> {
  announcement: Announcement;
}

export function ReviewSheet({ announcement, ...sheet }: ReviewSheetProps): ReactNode {
  const [localId] = useState(newId);
  const preview = useAnswer(previewAnnouncement, { body: announcement }, { gcTime: 0 });
  const send = (): Promise<Mailing> => change(announce, { body: { ...announcement, localId } });
  return <MailingSheet {...sheet} changesPlan preview={preview} send={send} />;
}

const styles = StyleSheet.create({
  example: { gap: 4, padding: 16, borderRadius: RADIUS },
});
