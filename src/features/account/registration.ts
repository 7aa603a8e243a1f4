import { z } from 'zod';
import { defineCallable } from '../common/callableContract';
import {
  allowBlank,
  createLineSchema,
  emailSchema,
  languageSchema,
  phoneSchema,
  withErrorCode,
} from '../common/schemas';

const displayNameSchema = createLineSchema({
  min: 2,
  max: 60,
  errorCode: 'invalidDisplayName',
}).regex(/\p{L}/u, withErrorCode('invalidDisplayName'));

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, withErrorCode('passwordRequired')),
});

export type Credentials = z.infer<typeof credentialsSchema>;

/** The notice is acknowledged and consent is given in two separate acts (KVKK art. 6 and 10). */
export const newProfileSchema = z.object({
  displayName: displayNameSchema,
  hasReadNotice: z.boolean().refine(Boolean, withErrorCode('noticeNotAcknowledged')),
  hasGivenConsent: z.boolean().refine(Boolean, withErrorCode('consentRequired')),
});

export type NewProfile = z.infer<typeof newProfileSchema>;

export const registrationSchema = newProfileSchema.extend({
  email: emailSchema,
  password: z
    .string()
    .min(8, withErrorCode('passwordLength'))
    .max(128, withErrorCode('passwordLength')),
});

export type Registration = z.infer<typeof registrationSchema>;

/** Open to `guest` because the caller has a sign-in but no profile yet. */
export const createUserProfileContract = defineCallable({
  name: 'createUserProfile',
  role: 'guest',
  input: newProfileSchema.extend({
    /** The version of the notice and consent text that the app displayed. */
    noticeVersion: z.int().positive(),
    language: languageSchema,
  }),
  output: z.null(),
});

export const profileDetailsSchema = z.object({
  displayName: displayNameSchema,
  phone: allowBlank(phoneSchema.nullable()),
});

export type ProfileDetails = z.infer<typeof profileDetailsSchema>;
