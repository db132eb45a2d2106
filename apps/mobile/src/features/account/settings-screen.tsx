import { exportMyData } from '@pickup/core/contract/privacy';
import { formatMobile } from '@pickup/core/phone';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { download } from '@/api/download';
import { NotificationSettings } from '@/features/alerts';
import { LocationSettings } from '@/features/location';
import { firstScreenOf, useUser } from '@/session';
import { useMutation } from '@/shaken/react-query';
import { chooseLanguage, commonText, LANGUAGE_NAMES, useLanguage, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { DeletionSheet, PasswordSheet, ProfileSheet } from './settings-sheets';
import { signOut } from './sign-in';
import { accountText } from './text';

const LANGUAGES = (['ko', 'en'] as const).map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function SettingsScreen(): ReactNode {
  const t = useText(accountText);
  const common = useText(commonText);
  const language = useLanguage();
  const user = useUser();
  const [sheet, open] = useState<'profile' | 'password' | 'logout' | 'deletion' | null>(null);
  const close = (): void => open(null);
  const myData = useMutation({ mutationFn: () => download(t.myDataFile, exportMyData) });

  return (
    <Screen title={common.settings} back={firstScreenOf(user)}>
      <Section title={t.profile}>
        <Row
          icon="person"
          title={user.name}
          detail={`${formatMobile(user.phone)}\n${user.email}`}
          end={<Button label={common.edit} onPress={() => open('profile')} />}
        />
      </Section>
      {user.academyId !== null && <NotificationSettings />}
      {user.academyId !== null && <LocationSettings />}
      <Section title={t.language}>
        <Choice
          label={t.language}
          hideLabel
          options={LANGUAGES}
          value={language}
          onChange={(it) => void chooseLanguage(it)}
        />
      </Section>
      <Section title={t.account}>
        <ErrorBanner error={myData.error} />
        <View>
          <Row icon="lock" title={t.changePassword} onPress={() => open('password')} />
          <Row icon="shield" title={t.privacy} onPress={() => router.push('/privacy')} />
          <Row icon="download" title={t.myData} onPress={myData.mutate} />
          <Row icon="logout" title={t.logOut} onPress={() => open('logout')} />
          <Row
            icon="trash"
            title={t.deleteAccount}
            color="inkSoft"
            onPress={() => open('deletion')}
          />
        </View>
      </Section>

      {sheet === 'profile' && <ProfileSheet onClose={close} />}
      {sheet === 'password' && <PasswordSheet onClose={close} />}
      {sheet === 'deletion' && <DeletionSheet onClose={close} />}
      {sheet === 'logout' && (
        <ConfirmSheet
          title={t.logOut}
          message={t.logOutEffect}
          confirmLabel={t.logOut}
          onConfirm={signOut}
          onClose={close}
        />
      )}
    </Screen>
  );
}
