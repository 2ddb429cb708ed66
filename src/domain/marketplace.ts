import { z } from 'zod';
import type { CallableContract } from './callable';
import { documentIdInput } from './fields';

const marketplaceItemSchema = z.object({
  collection: z.enum(['boats', 'berths']),
  id: documentIdInput,
});
export type MarketplaceItem = z.infer<typeof marketplaceItemSchema>;

/** Returns the lister, or an admin when the lister is inactive, or null when nobody is active. */
export const getMarketplaceListerContract = {
  name: 'getMarketplaceLister',
  requiredRole: 'member',
  request: marketplaceItemSchema,
  response: z.object({ userId: z.string(), name: z.string(), company: z.string() }).nullable(),
} satisfies CallableContract;
