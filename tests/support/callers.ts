import { createAdmin, createMember, type TestUser } from './factories';

const CALLER_NAMES = [
  'owner',
  'colleague',
  'admin',
  'otherWorkgroup',
  'inactive',
  'signedOut',
] as const;
export type CallerName = (typeof CALLER_NAMES)[number];

export const NOBODY: CallerName[] = [];
export const OWNER: CallerName[] = ['owner'];
export const ADMIN: CallerName[] = ['admin'];
export const WORKGROUP: CallerName[] = ['owner', 'colleague', 'admin'];
export const ACTIVE_USERS: CallerName[] = [...WORKGROUP, 'otherWorkgroup'];

/** The inactive and the other workgroup's users are admins, the role with the most access. */
export async function createCallers() {
  const [admin, otherWorkgroup] = await Promise.all([createAdmin(), createAdmin()]);
  const [owner, colleague, inactive] = await Promise.all([
    createMember(admin),
    createMember(admin),
    createMember(admin, { role: 'admin', active: false }),
  ]);
  return { owner, colleague, admin, otherWorkgroup, inactive, signedOut: null } satisfies Record<
    CallerName,
    TestUser | null
  >;
}

export type Callers = Awaited<ReturnType<typeof createCallers>>;

/** Returns the callers for whom `attemptOperation` resolves to true. */
export async function listAllowedCallers(
  attemptOperation: (name: CallerName) => Promise<boolean>,
): Promise<CallerName[]> {
  const allowedNames: CallerName[] = [];
  for (const name of CALLER_NAMES) {
    if (await attemptOperation(name)) allowedNames.push(name);
  }
  return allowedNames;
}
