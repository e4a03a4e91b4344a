import { z } from 'zod';
import { firmStatusSchema } from './businesses';
import { instantSchema } from './fields';

export const OIDC_CLIENT_ID = 'chamberline-app';
export const OIDC_SCOPES = ['openid', 'email', 'offline_access'];
export const SIGN_IN_CALLBACK_PATH = 'sign-in/callback';
export const NATIVE_REDIRECT_URI = `chamberline://${SIGN_IN_CALLBACK_PATH}`;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  pushEnabled: z.boolean(),
  createdAt: instantSchema,
});

export const membershipSchema = z.object({
  userId: z.string(),
  firmId: z.string(),
  firmName: z.string(),
  membershipNo: z.string(),
  canFile: z.boolean(),
  firmStatus: firmStatusSchema,
});
export type Membership = z.infer<typeof membershipSchema>;

export const accountSchema = z.object({ user: userSchema, memberships: z.array(membershipSchema) });
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z.object({ pushEnabled: z.boolean() });
