import { onFrontChange } from '@/platform/app-state';
import { deviceLocation } from '@/platform/location';
import { onForget, useSession } from '@/session';
import { recorder } from '.';

deviceLocation.onFixes(recorder.record);

onForget(recorder.forget);
useSession.subscribe(({ session }) => recorder.setConsent(session?.user.locationConsent === true));

onFrontChange((inFront) => void (inFront && recorder.reconcile()));
void recorder.reconcile();
