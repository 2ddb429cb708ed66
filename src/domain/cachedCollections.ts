import type { z } from 'zod';
import { activitySchema } from './activity';
import { boardSchema } from './board';
import { boatSchema } from './boat';
import { cardSchema } from './card';
import { contactSchema } from './contact';
import { contactBoatLinkSchema } from './contactBoatLink';
import { berthSchema } from './berth';
import { networkOfferSchema } from './networkOffer';
import { priceListSchema } from './priceList';
import { quoteSchema } from './quote';
import { showSchema } from './show';
import { showVisitSchema } from './showVisit';
import { userSchema } from './user';
import { workgroupSchema } from './workgroup';

/** The collections that the phone caches and writes through its mutation queue, in load order. */
export const CACHED_SCHEMAS = {
  workgroups: workgroupSchema,
  users: userSchema,
  contacts: contactSchema,
  boats: boatSchema,
  contactBoatLinks: contactBoatLinkSchema,
  boards: boardSchema,
  cards: cardSchema,
  activities: activitySchema,
  priceLists: priceListSchema,
  quotes: quoteSchema,
  berths: berthSchema,
  networkOffers: networkOfferSchema,
  shows: showSchema,
  showVisits: showVisitSchema,
};

export type CollectionName = keyof typeof CACHED_SCHEMAS;
export type RecordOf<Name extends CollectionName> = z.infer<(typeof CACHED_SCHEMAS)[Name]>;

export function isCollectionName(name: string): name is CollectionName {
  return Object.hasOwn(CACHED_SCHEMAS, name);
}

export const COLLECTION_NAMES = Object.keys(CACHED_SCHEMAS).filter(isCollectionName);
