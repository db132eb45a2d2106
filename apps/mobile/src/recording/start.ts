import { onFrontChange } from '@/platform/app-state';
import { deviceLocation } from '@/platform/location';
import { beforeSignOut, onForget, useSession } from '@/session';
import { recorder, shelf } from '.';
import { expireSetAside, setAside } from './set-aside';

deviceLocation.onFixes(recorder.record);

onForget(recorder.forget);
useSession.subscribe(({ session }) => recorder.setConsent(session?.user.locationConsent === true));

beforeSignOut(async (user) => setAside(user, await shelf.read()));
void Promise.allSettled([expireSetAside()]);

onFrontChange((inFront) => void (inFront && recorder.reconcile()));
void recorder.reconcile();
