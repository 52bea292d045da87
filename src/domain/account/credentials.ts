import * as z from '../../libraries/zod';

export const PASSWORD_LENGTH = { min: 8, max: 200 };
export const RESET_CODE_DIGITS = 8;

const email = z.pipe(
  z.string().check(z.trim(), z.toLowerCase(), z.maxLength(254)),
  z.email({ pattern: z.regexes.html5Email }),
);
const password = (least: number) => z.string().check(z.minLength(least), z.maxLength(PASSWORD_LENGTH.max));
const code = z.string().check(z.trim(), z.regex(new RegExp(`^\\d{${RESET_CODE_DIGITS}}$`)));
const token = z.string().check(z.minLength(1), z.maxLength(8192));

/** What each `POST /auth/NAME` takes. The forms check their fields against the same schemas. */
export const authRequests = {
  register: z.object({ email, password: password(PASSWORD_LENGTH.min) }),
  login: z.object({ email, password: password(1) }),
  forgot: z.object({ email }),
  reset: z.object({ email, code, password: password(PASSWORD_LENGTH.min) }),
  platform: z.object({
    provider: z.enum(['apple', 'google']),
    identityToken: token,
    authorizationCode: z.optional(token),
    /** The identity token holds its SHA-256. */
    nonce: z.optional(token),
  }),
  refresh: z.object({ refreshToken: token }),
  logout: z.object({ refreshToken: token }),
};

export type AuthAction = keyof typeof authRequests;
export type AuthRequest<Action extends AuthAction> = z.infer<(typeof authRequests)[Action]>;

/** What each `POST /account/NAME` takes. */
export const accountRequests = {
  /** The password is needed for another address than the account's. */
  email: z.object({ email, currentPassword: z.optional(password(0)) }),
  confirm: z.object({ code }),
  password: z.object({ currentPassword: password(1), password: password(PASSWORD_LENGTH.min) }),
};

export type AccountAction = keyof typeof accountRequests;
export type AccountRequest<Action extends AccountAction> = z.infer<(typeof accountRequests)[Action]>;

/** `email` is null for an Apple or Google account. */
export const loginDetailsSchema = z.object({
  email: z.nullable(z.string()),
  confirmed: z.boolean(),
  sendsMail: z.boolean(),
});
export type LoginDetails = z.infer<typeof loginDetailsSchema>;

export const awaitsConfirmation = ({ email, confirmed, sendsMail }: LoginDetails) => !!email && sendsMail && !confirmed;

export const tokenPairSchema = z.object({ accessToken: token, refreshToken: token });
export const signInAnswerSchema = z.extend(tokenPairSchema, {
  user: z.object({ id: z.string(), email: z.nullable(z.string()) }),
  /** An older server leaves it out. */
  serverTime: z.optional(z.int()),
});
export const forgotAnswerSchema = z.object({ mailed: z.boolean() });

export type TokenPair = z.infer<typeof tokenPairSchema>;
/** The answer to every way of signing in. */
export type SignInAnswer = z.infer<typeof signInAnswerSchema>;
export type AccountHolder = SignInAnswer['user'];
