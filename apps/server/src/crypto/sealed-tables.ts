import { pinBinding } from './pin-cipher.ts';
import { pointBinding } from './position-cipher.ts';

/** A table whose columns `key_id`, `iv` and `cipher` hold a position, sealed with the keyring. */
export interface SealedTable {
  name: string;
  primaryKey: string[];
  /** What the cipher is bound to. It is given the whole row, as a query returns it. */
  boundTo: (row: never) => string;
  /** Whether a row stays without its position. Those three columns are then null. */
  outlivesPosition: boolean;
}

/** What `keys rotate` seals again, and what `keys reset` gives up. */
export const SEALED_TABLES: SealedTable[] = [
  {
    name: 'location_point',
    primaryKey: ['trip_id', 'phone_time'],
    boundTo: pointBinding,
    outlivesPosition: false,
  },
  { name: 'stop', primaryKey: ['id'], boundTo: pinBinding, outlivesPosition: true },
];
