import type { Position } from '@pickup/core/geo';
import type { Keyring, Sealed } from './keyring.ts';

interface PinnedStop {
  academyId: string;
  id: string;
}

export const pinBinding = ({ academyId, id }: PinnedStop): string => `stop:${academyId}:${id}`;

export function sealPin(keyring: Keyring, stop: PinnedStop, { lat, lng }: Position): Sealed {
  const plain = Buffer.alloc(16);
  plain.writeDoubleBE(lat, 0);
  plain.writeDoubleBE(lng, 8);
  return keyring.seal(plain, pinBinding(stop));
}

export function openPin(keyring: Keyring, stop: PinnedStop & Sealed): Position {
  const plain = keyring.open(stop, pinBinding(stop));
  return { lat: plain.readDoubleBE(0), lng: plain.readDoubleBE(8) };
}
