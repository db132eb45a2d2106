import * as z from '../shaken/zod.ts';
import { endpoint } from './endpoint.ts';
import { line, Name, TypedMobile } from './fields.ts';
import { LocationConsent, typedCode, User } from './user.ts';
import { Version } from './version.ts';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_MINUTES = 10;

const Email = line(254)
  .min(1)
  .toLowerCase()
  .check(z.email())
  .meta({ examples: ['someone@example.com'] });

/** One that the person already has, whatever the rules were when it was chosen. */
const Password = z.string().normalize('NFC').min(1).max(128);

const NewPassword = Password.min(8)
  .refine((password) => /\p{L}/u.test(password) && /\d/.test(password), {
    error: 'must have both letters and digits',
    params: { rule: 'password' },
  })
  .meta({ examples: ['two words 2 remember'] });

const Token = z.string().min(1).max(1000);

export const SignedIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Sent with a later login, it keeps strangers' wrong guesses from counting against this device. */
  deviceToken: z.string(),
  /** It can end this sign-in and do nothing else, so a device may keep it after a logout. */
  logoutToken: z.string(),
  user: User,
});
export type SignedIn = z.infer<typeof SignedIn>;

export const Profile = z.object({ name: Name, phone: TypedMobile });

/** The version is of the profile alone. */
const VersionedUser = User.extend({ version: Version });

export const signUp = endpoint({
  method: 'POST',
  path: '/auth/signup',
  access: 'anyone',
  summary: 'Create an account, as a chaperone with no academy',
  body: Profile.extend({ email: Email, password: NewPassword }),
  response: SignedIn,
});

export const logIn = endpoint({
  method: 'POST',
  path: '/auth/login',
  access: 'anyone',
  summary: 'Sign in',
  body: z.object({ email: Email, password: Password, deviceToken: Token.optional() }),
  response: SignedIn,
});

export const refreshSession = endpoint({
  method: 'POST',
  path: '/auth/refresh',
  access: 'anyone',
  summary: 'Renew both tokens. A refresh token works until its successor has been used',
  body: z.object({ refreshToken: Token }),
  response: SignedIn,
});

export const logOut = endpoint({
  method: 'POST',
  path: '/auth/logout',
  access: 'user',
  summary: 'End this sign-in',
});

export const revokeSession = endpoint({
  method: 'POST',
  path: '/auth/revoke',
  access: 'anyone',
  summary: 'End a sign-in whose other tokens the device no longer has. It is safe to repeat',
  body: z.object({ logoutToken: Token }),
});

export const requestPasswordReset = endpoint({
  method: 'POST',
  path: '/auth/password-reset',
  access: 'anyone',
  summary: 'Mail a reset code. The answer is the same whether or not the account exists',
  body: z.object({ email: Email }),
  response: z.object({ serverSendsMail: z.boolean() }),
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/password-reset/confirm',
  access: 'anyone',
  summary: 'Set a new password with a mailed code, end every earlier sign-in, and sign in',
  body: z.object({ email: Email, code: typedCode(RESET_CODE_LENGTH), password: NewPassword }),
  response: SignedIn,
});

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  access: 'user',
  summary: 'The caller’s account',
  response: VersionedUser,
});

export const updateProfile = endpoint({
  method: 'PUT',
  path: '/me',
  access: 'user',
  summary: 'Change the caller’s name and phone',
  body: Profile.extend({ version: Version.optional() }),
  response: VersionedUser,
});

export const changePassword = endpoint({
  method: 'PUT',
  path: '/me/password',
  access: 'user',
  summary: 'Change the password, and end every other sign-in',
  body: z.object({ currentPassword: Password, password: NewPassword }),
});

export const setLocationConsent = endpoint({
  method: 'PUT',
  path: '/me/location-consent',
  access: 'user',
  summary: 'Give or withdraw consent to recording the phone’s position during trips',
  body: LocationConsent,
  response: User,
});

export const deleteAccount = endpoint({
  method: 'POST',
  path: '/me/deletion',
  access: 'user',
  summary: 'Delete the caller’s account',
  body: z.object({ currentPassword: Password }),
});
