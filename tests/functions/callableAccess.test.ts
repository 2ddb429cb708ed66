import { z } from 'zod';
import { MEDIA_URL } from '../../dev/config';
import deployedFunctions from '../../dev/functions';
import { createMediaPath } from '../../src/domain/media';
import { getErrorCode } from '../../src/services/errors';
import {
  ACTIVE_USERS,
  ADMIN,
  createCallers,
  listAllowedCallers,
  WORKGROUP,
  type CallerName,
  type Callers,
} from '../support/callers';
import { callAs } from '../support/devices';
import { createActivity, createBoat, createContact, createTestId } from '../support/factories';
import { createQuote } from '../support/quotes';

const ADMINS: CallerName[] = ['admin', 'otherWorkgroup'];

/** Who passes the caller check. Each then acts only within their own workgroup. */
const CALLERS_BY_FUNCTION: Record<string, CallerName[]> = {
  changeMemberRole: ADMINS,
  connectPortal: ADMINS,
  createApiKey: ADMINS,
  disconnectPortal: ADMINS,
  exportRecords: ADMINS,
  reassignMemberRecords: ADMINS,
  reassignRecord: ADMINS,
  replaceFeedUrl: ADMINS,
  revokeApiKey: ADMINS,
  setMemberSuspension: ADMINS,
  updatePortal: ADMINS,
  updateWorkgroup: ADMINS,
  createGroup: ACTIVE_USERS,
  findUserByEmail: ACTIVE_USERS,
  generateBoatPdf: ACTIVE_USERS,
  generateQuotePdf: ACTIVE_USERS,
  getCallSuggestions: ACTIVE_USERS,
  getMarketplaceLister: ACTIVE_USERS,
  importRecords: ACTIVE_USERS,
  openDirectConversation: ACTIVE_USERS,
  previewImport: ACTIVE_USERS,
  publishBoat: ACTIVE_USERS,
  registerPushToken: ACTIVE_USERS,
  retryPortal: ACTIVE_USERS,
  searchEncyclopaedia: ACTIVE_USERS,
  searchMessages: ACTIVE_USERS,
  signMediaRemoval: ACTIVE_USERS,
  signMediaUpload: ACTIVE_USERS,
  translateNote: ACTIVE_USERS,
  unregisterPushToken: ACTIVE_USERS,
  updateGroup: ACTIVE_USERS,
  withdrawBoat: ACTIVE_USERS,
};

let callers: Callers;

beforeAll(async () => {
  callers = await createCallers();
});

/** Returns the error code of the call, or `ok`. */
function getCallOutcome(callerName: CallerName, name: string, request: unknown): Promise<string> {
  const contract = {
    name,
    requiredRole: 'member',
    request: z.unknown(),
    response: z.unknown(),
  } as const;
  return callAs(callers[callerName], contract, request).then(() => 'ok', getErrorCode);
}

it.each(Object.entries(CALLERS_BY_FUNCTION))(
  '%s validates a request only from the callers in the table',
  async (name, expectedCallers) => {
    const admittedCallers = await listAllowedCallers(
      async callerName =>
        (await getCallOutcome(callerName, name, 'malformed')) === 'invalid-argument',
    );

    expect(admittedCallers).toEqual(expectedCallers);
  },
);

it.each([
  ['colleague', 'permission-denied'],
  ['inactive', 'permission-denied'],
  ['signedOut', 'unauthenticated'],
] as const)("refuses an admin's callable to the %s caller with %s", async (callerName, code) => {
  expect(await getCallOutcome(callerName, 'createApiKey', { name: 'Site' })).toBe(code);
});

it('has a table row for every callable', () => {
  const callableNames = Object.entries(deployedFunctions).flatMap(([name, { __endpoint }]) =>
    __endpoint.callableTrigger ? [name] : [],
  );

  expect(callableNames.sort()).toEqual(Object.keys(CALLERS_BY_FUNCTION).sort());
});

describe("with the id of the owner's record", () => {
  function listServedCallers(name: string, request: object): Promise<CallerName[]> {
    return listAllowedCallers(
      async callerName => (await getCallOutcome(callerName, name, request)) === 'ok',
    );
  }

  it('generateQuotePdf serves only the workgroup', async () => {
    const quote = await createQuote(callers.owner);

    expect(await listServedCallers('generateQuotePdf', { quoteId: quote.id })).toEqual(WORKGROUP);
  });

  it('generateBoatPdf serves only the workgroup', async () => {
    const boat = await createBoat(callers.owner);

    expect(
      await listServedCallers('generateBoatPdf', {
        boatId: boat.id,
        documentType: 'specSheet',
        lang: 'en',
      }),
    ).toEqual(WORKGROUP);
  });

  it('translateNote serves only the workgroup', async () => {
    const note = await createActivity(callers.owner);

    expect(
      await listServedCallers('translateNote', { activityId: note.id, targetLang: 'de' }),
    ).toEqual(WORKGROUP);
  });

  it("reassignRecord serves only the workgroup's admin", async () => {
    const { id } = await createContact(callers.owner);

    expect(
      await listServedCallers('reassignRecord', {
        record: { collection: 'contacts', id },
        toUserId: callers.colleague.id,
      }),
    ).toEqual(ADMIN);
  });
});

it("updateWorkgroup refuses the URL of another workgroup's logo", async () => {
  const logoUrl = `${MEDIA_URL}/${createMediaPath(callers.otherWorkgroup.workgroupId, 'logo', createTestId(), 'png')}`;

  expect(await getCallOutcome('admin', 'updateWorkgroup', { logoUrl })).toBe('invalid-argument');
});
