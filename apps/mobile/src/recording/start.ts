import { onFrontChange } from '@/platform/app-state';
import { deviceLocation } from '@/platform/location';
import { beforeSignOut, onForget, useSession, whileLinked } from '@/session';
import { recorder, shelf } from '.';
import { expireSetAside, setAside, takeBack } from './set-aside';

deviceLocation.onFixes(recorder.record);

onForget(recorder.forget);
useSession.subscribe(({ session }) => recorder.setConsent(session?.user.locationConsent === true));

beforeSignOut(async (user) => setAside(user, await shelf.read()));
whileLinked((user) => {
  void recorder.restore(takeBack(user));
  return () => undefined;
});
void Promise.allSettled([expireSetAside()]);

onFrontChange((inFront) => void (inFront && recorder.reconcile()));
void recorder.reconcile();
