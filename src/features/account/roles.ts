import { z } from 'zod';
import { defineCallable } from '../common/callableContract';
import { documentIdSchema, emailTextSchema } from '../common/schemas';

const rolesSchema = z.object({ isMember: z.boolean(), isStaff: z.boolean() });

export type Roles = z.infer<typeof rolesSchema>;

/** What staff see of a user. */
const userSummarySchema = rolesSchema.extend({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  isEmailVerified: z.boolean(),
});

export type UserSummary = z.infer<typeof userSummarySchema>;

/** Lists the users whose address starts with `emailPrefix`; if it is empty, members and staff. */
export const searchUsersContract = defineCallable({
  name: 'searchUsers',
  role: 'staff',
  input: z.object({ emailPrefix: emailTextSchema, cursor: z.string().max(254).nullable() }),
  output: z.object({ users: z.array(userSummarySchema), nextCursor: z.string().nullable() }),
  isReadOnly: true,
});

/** An omitted role stays as it is, so that a stale form cannot undo a colleague's change. */
export const setUserRolesContract = defineCallable({
  name: 'setUserRoles',
  role: 'staff',
  input: rolesSchema.partial().extend({ userId: documentIdSchema }),
  output: z.null(),
});
