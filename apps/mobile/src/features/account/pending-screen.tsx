import { getMe } from '@pickup/core/contract/accounts';
import { SECOND } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnswer } from '@/api/queries';
import { copyText } from '@/platform/clipboard';
import { useUser } from '@/session';
import { commonText, useText } from '@/text';
import { Banner, ErrorBanner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { RADIUS, useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { signOut } from './sign-in';
import { accountText } from './text';

/** It only asks: the root layout takes the answer, and leaves this screen once there is an academy. */
export function PendingScreen(): ReactNode {
  const t = useText(accountText);
  const common = useText(commonText);
  const colors = useColors();
  const { name, linkCode } = useUser();
  const me = useAnswer(getMe, undefined, { refetchInterval: 3 * SECOND });

  async function refresh(): Promise<void> {
    const { isSuccess, data } = await me.refetch();
    if (isSuccess && !data.academyId) toast(t.notYet);
  }

  async function copy(): Promise<void> {
    if (await copyText(linkCode)) toast(t.copied);
  }

  return (
    <Screen
      title={t.pending}
      width="form"
      onRefresh={refresh}
      actions={
        <IconButton
          icon="settings"
          label={common.settings}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <Text variant="name">{t.giveCode}</Text>
      <View style={[styles.sign, { backgroundColor: colors.accent }]}>
        <Text variant="strong" color="onAccent">
          {name} · {t.linkCode}
        </Text>
        <Text
          variant="display"
          color="onAccent"
          selectable
          maxFontSizeMultiplier={1}
          style={styles.code}
          testID="link-code"
        >
          {linkCode}
        </Text>
      </View>
      <Text color="inkSoft">{t.leavesByItself}</Text>
      <Banner tone="neutral" icon="school" title={t.forDirectors} message={t.directorsStep} />
      <ErrorBanner error={me.error} />
      <Inline>
        <Button icon="copy" label={t.copy} style={styles.grow} onPress={copy} />
        <Button icon="refresh" label={common.refresh} style={styles.grow} onPress={refresh} />
      </Inline>
      <Button kind="plain" label={t.logOut} onPress={signOut} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sign: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 48,
    borderRadius: RADIUS,
  },
  code: { letterSpacing: 6 },
  grow: { flexGrow: 1 },
});
