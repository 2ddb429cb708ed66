import { isDeepStrictEqual } from 'node:util';
import type { Boat } from '../../../src/domain/boat';
import type { Contact } from '../../../src/domain/contact';
import type { ContactBoatLink } from '../../../src/domain/contactBoatLink';
import { documentIdInput } from '../../../src/domain/fields';
import { refreshDuplicateKeys } from '../contacts/duplicateKeys';
import { recomputeBoatMatches, recomputeContactMatches, recomputePairs } from './recomputeMatches';

// `before` is null for a create and `after` is null for a delete.

function hasChanged<Fields extends object>(
  before: Fields | null | undefined,
  after: Fields | null | undefined,
  fieldNames: (keyof Fields)[],
): boolean {
  return fieldNames.some(name => !isDeepStrictEqual(before?.[name], after?.[name]));
}

export async function handleContactWrite(before: Contact | null, after: Contact | null) {
  const contact = after ?? before;
  if (!contact || (!before && contact.importId !== null)) return;

  if (hasChanged(before, after, ['name', 'phones', 'emails']))
    await refreshDuplicateKeys(contact.id);
  if (
    hasChanged(before?.habits, after?.habits, [
      'boatTypes',
      'lengthMinM',
      'lengthMaxM',
      'budgetMax',
    ])
  ) {
    await recomputeContactMatches(contact.id);
  } else if (hasChanged(before, after, ['ownerUserId', 'lastContactAt'])) {
    await recomputePairs(contact.workgroupId, [contact.id], []);
  }
}

export async function handleBoatWrite(before: Boat | null, after: Boat | null) {
  const boat = after ?? before;
  if (!boat || (!before && boat.importId !== null)) return;
  if (!hasChanged(before, after, ['status', 'type', 'lengthM', 'priceEur', 'ownerContactId']))
    return;
  const versions = [before, after].filter(version => version !== null);
  await recomputeBoatMatches(boat.workgroupId, boat.id, versions);
}

export async function handleLinkWrite(
  before: ContactBoatLink | null,
  after: ContactBoatLink | null,
) {
  const link = after ?? before;
  if (!link || (before?.kind === 'owns') === (after?.kind === 'owns')) return;
  if (![link.contactId, link.boatId].every(id => documentIdInput.safeParse(id).success)) return;
  await recomputePairs(link.workgroupId, [link.contactId], [link.boatId]);
}
