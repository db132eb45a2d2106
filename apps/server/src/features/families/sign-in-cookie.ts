import { API_PREFIX } from '@pickup/core/contract/endpoint';
import { resumeFamilySession } from '@pickup/core/contract/family-sign-in';
import { SECOND } from '@pickup/core/seoul-time';
import { parseCookie, stringifySetCookie } from 'cookie';
import { LONGEST_LIFE } from '../../access/family.ts';
import type { Services } from '../../services.ts';

const NAME = 'family';

/**
 * Safari clears what a page has stored after a week without a visit, but keeps a server's cookie.
 * Only the call that hands the token back reads it, so no other site can act with it.
 */
export const signInCookie = ({ publicUrl }: Services, token: string): string =>
  stringifySetCookie({
    name: NAME,
    value: token,
    path: API_PREFIX + resumeFamilySession.path,
    maxAge: LONGEST_LIFE / SECOND,
    httpOnly: true,
    sameSite: 'strict',
    secure: publicUrl().startsWith('https:'),
  });

export const tokenInCookies = (header = ''): string => parseCookie(header)[NAME] ?? '';
