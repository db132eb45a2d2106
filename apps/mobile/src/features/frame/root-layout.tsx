import { getMe } from '@pickup/core/contract/accounts';
import type { User } from '@pickup/core/contract/user';
import { Redirect, Stack, usePathname, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { queryClient, useAnswer } from '@/api/queries';
import { tellOfLogouts } from '@/api/unheard-logouts';
import { Alarm } from '@/features/alerts';
import { firstScreenOf, keepUser, loadSession, UserContext, useSession } from '@/session';
import { QueryClientProvider } from '@/shaken/react-query';
import { restoreLanguage } from '@/text';
import { Failed, Loading } from '@/ui/states';
import { IsDark, useColors } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { TrialStrip } from './trial-strip';

export function FirstScreen(): ReactNode {
  // A guard shows this screen before the router has moved to it, and a redirect made then is lost.
  return <Redirect key={usePathname()} href={firstScreenOf(useSession().session?.user)} />;
}

function Screens({ user }: { user?: User }): ReactNode {
  // A screen that is on its way out still needs the user who has just signed out.
  const [latestUser, setLatestUser] = useState(user ?? null);
  if (user && user !== latestUser) setLatestUser(user);

  const { data: me } = useAnswer(getMe, undefined, { enabled: Boolean(user) });
  useEffect(() => void (me && keepUser(me)), [me]);

  const entrance = user ? (user.academyId ? '(staff)' : 'pending') : 'login';
  return (
    <UserContext value={latestUser}>
      {user?.academyId && <Alarm key={user.id} />}
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={!user} redirectTo={entrance}>
          <Stack.Screen name="login" />
          <Stack.Screen name="signup" />
          <Stack.Screen name="reset-password" />
        </Stack.Protected>
        <Stack.Protected guard={Boolean(user)} redirectTo={entrance}>
          <Stack.Screen name="settings" />
        </Stack.Protected>
        <Stack.Protected guard={user?.academyId === null} redirectTo={entrance}>
          <Stack.Screen name="pending" />
        </Stack.Protected>
        <Stack.Protected guard={Boolean(user?.academyId)} redirectTo={entrance}>
          <Stack.Screen name="(staff)" />
        </Stack.Protected>
      </Stack>
    </UserContext>
  );
}

function Ground({ children }: { children: ReactNode }): ReactNode {
  const colors = useColors();
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: colors.ground }}>
      <SafeAreaView style={{ flex: 1, justifyContent: 'center' }}>{children}</SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** The whole window, in the system's light or dark. */
function Window({ children }: { children: ReactNode }): ReactNode {
  return (
    <IsDark value={useColorScheme() === 'dark'}>
      <StatusBar style="auto" />
      <Ground>{children}</Ground>
    </IsDark>
  );
}

export function RootLayout(): ReactNode {
  const { session } = useSession();
  const [fault, setFault] = useState<Error>();
  useEffect(() => void restoreLanguage().then(loadSession).catch(setFault), []);
  useEffect(tellOfLogouts, []);
  if (fault) throw fault;

  return (
    <QueryClientProvider client={queryClient}>
      <Window>
        <TrialStrip />
        {session === undefined ? <Loading /> : <Screens user={session?.user} />}
        <ToastHost />
      </Window>
    </QueryClientProvider>
  );
}

export function Crashed({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Window>
      <Failed error={error} onRetry={retry} />
    </Window>
  );
}
