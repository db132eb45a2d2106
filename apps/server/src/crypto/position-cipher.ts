import type { Point } from '@pickup/core/contract/trips';
import type { Keyring, Sealed } from './keyring.ts';

type Position = Omit<Point, 'recordedAt'>;

export interface PointOwner {
  academyId: string;
  tripId: string;
}

export const pointBinding = ({ academyId, tripId }: PointOwner): string =>
  `point:${academyId}:${tripId}`;

/** Three doubles, so that a cipher's length says nothing of its position. */
export function sealPosition(keyring: Keyring, owner: PointOwner, position: Position): Sealed {
  const plain = Buffer.alloc(24);
  plain.writeDoubleBE(position.lat, 0);
  plain.writeDoubleBE(position.lng, 8);
  plain.writeDoubleBE(position.accuracy ?? NaN, 16);
  return keyring.seal(plain, pointBinding(owner));
}

export function openPosition(keyring: Keyring, row: PointOwner & Sealed): Position {
  const plain = keyring.open(row, pointBinding(row));
  const accuracy = plain.readDoubleBE(16);
  return {
    lat: plain.readDoubleBE(0),
    lng: plain.readDoubleBE(8),
    accuracy: Number.isNaN(accuracy) ? null : accuracy,
  };
}
