import { createStore } from 'zustand/vanilla';
import { watchNetwork } from '@/platform/network';

/** Whether the server answered the last request. */
const answered = createStore(() => true);
/** Only a hint: a phone often reports that it is offline when it is not. */
const connected = createStore(() => true);
watchNetwork((isConnected) => connected.setState(isConnected));

export const noteContact = (made: boolean): void => answered.setState(made);

export const seemsOutOfReach = (): boolean => !answered.getState() || !connected.getState();

/** Hears that the signal may have come or gone. */
export function onContactChange(listener: () => void): void {
  answered.subscribe(listener);
  connected.subscribe(listener);
}
