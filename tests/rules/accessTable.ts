import { ADMIN, NOBODY, OWNER, WORKGROUP, type CallerName } from '../support/callers';

export const OPERATIONS = ['get', 'list', 'create', 'update', 'delete'] as const;
export type Operation = (typeof OPERATIONS)[number];

const LISTER_OR_ADMIN: CallerName[] = ['owner', 'admin'];
/** The fixture conversation is between the owner and a user of another workgroup. */
const CHAT_MEMBERS: CallerName[] = ['owner', 'otherWorkgroup'];

/** Who may perform each of OPERATIONS on a document that is in the owner's name. */
// prettier-ignore
export const ACCESS_TABLE: Record<string, CallerName[][]> = {
  //                  get           list          create     update     delete
  workgroups:        [WORKGROUP,    WORKGROUP,    NOBODY,    NOBODY,    NOBODY],
  users:             [WORKGROUP,    WORKGROUP,    NOBODY,    OWNER,     NOBODY],
  mutations:         [OWNER,        NOBODY,       OWNER,     NOBODY,    NOBODY],
  contacts:          [WORKGROUP,    WORKGROUP,    OWNER,     OWNER,     OWNER],
  activities:        [WORKGROUP,    WORKGROUP,    OWNER,     OWNER,     OWNER],
  quotes:            [WORKGROUP,    WORKGROUP,    OWNER,     OWNER,     OWNER],
  cards:             [WORKGROUP,    WORKGROUP,    WORKGROUP, OWNER,     OWNER],
  boats:             [WORKGROUP,    WORKGROUP,    OWNER,     WORKGROUP, LISTER_OR_ADMIN],
  berths:            [WORKGROUP,    WORKGROUP,    OWNER,     WORKGROUP, LISTER_OR_ADMIN],
  contactBoatLinks:  [WORKGROUP,    WORKGROUP,    WORKGROUP, WORKGROUP, WORKGROUP],
  networkOffers:     [WORKGROUP,    WORKGROUP,    WORKGROUP, WORKGROUP, WORKGROUP],
  shows:             [WORKGROUP,    WORKGROUP,    WORKGROUP, WORKGROUP, WORKGROUP],
  showVisits:        [WORKGROUP,    WORKGROUP,    OWNER,     NOBODY,    NOBODY],
  boards:            [WORKGROUP,    WORKGROUP,    ADMIN,     ADMIN,     ADMIN],
  priceLists:        [WORKGROUP,    WORKGROUP,    ADMIN,     ADMIN,     ADMIN],
  conversations:     [CHAT_MEMBERS, CHAT_MEMBERS, NOBODY,    NOBODY,    NOBODY],
  messages:          [CHAT_MEMBERS, CHAT_MEMBERS, OWNER,     OWNER,     NOBODY],
  imports:           [OWNER,        OWNER,        NOBODY,    NOBODY,    NOBODY],
  apiKeys:           [ADMIN,        ADMIN,        NOBODY,    NOBODY,    NOBODY],
  matches:           [WORKGROUP,    WORKGROUP,    NOBODY,    NOBODY,    NOBODY],
  tombstones:        [WORKGROUP,    WORKGROUP,    NOBODY,    NOBODY,    NOBODY],
  channels:          [WORKGROUP,    WORKGROUP,    NOBODY,    NOBODY,    NOBODY],
  listings:          [WORKGROUP,    WORKGROUP,    NOBODY,    NOBODY,    NOBODY],
  boatInterest:      [WORKGROUP,    WORKGROUP,    NOBODY,    NOBODY,    NOBODY],
  apiKeyHashes:      [NOBODY,       NOBODY,       NOBODY,    NOBODY,    NOBODY],
  conversationLists: [NOBODY,       NOBODY,       NOBODY,    NOBODY,    NOBODY],
  duplicateKeys:     [NOBODY,       NOBODY,       NOBODY,    NOBODY,    NOBODY],
  encyclopaedia:     [NOBODY,       NOBODY,       NOBODY,    NOBODY,    NOBODY],
  messageIndex:      [NOBODY,       NOBODY,       NOBODY,    NOBODY,    NOBODY],
  portalCredentials: [NOBODY,       NOBODY,       NOBODY,    NOBODY,    NOBODY],
  portalUploads:     [NOBODY,       NOBODY,       NOBODY,    NOBODY,    NOBODY],
  rateLimits:        [NOBODY,       NOBODY,       NOBODY,    NOBODY,    NOBODY],
  sharedBoatIndex:   [NOBODY,       NOBODY,       NOBODY,    NOBODY,    NOBODY],
  websiteRequests:   [NOBODY,       NOBODY,       NOBODY,    NOBODY,    NOBODY],
  websiteVisitors:   [NOBODY,       NOBODY,       NOBODY,    NOBODY,    NOBODY],
};
