import type { Boat } from './boat';
import type { ContactBoatLink } from './contactBoatLink';

interface LinkedBoat {
  boat: Boat;
  kind: ContactBoatLink['kind'];
}

/** Combines a contact's links with the boats that name the contact as their owner. */
export function listLinkedBoats(
  contactId: string,
  links: readonly ContactBoatLink[],
  boatsById: ReadonlyMap<string, Boat>,
): LinkedBoat[] {
  const linkedBoatsById = new Map<string, LinkedBoat>();
  for (const boat of boatsById.values()) {
    if (boat.ownerContactId === contactId) linkedBoatsById.set(boat.id, { boat, kind: 'owns' });
  }
  for (const { boatId, kind } of links.filter(link => link.contactId === contactId)) {
    const boat = boatsById.get(boatId);
    if (boat && !linkedBoatsById.has(boatId)) linkedBoatsById.set(boatId, { boat, kind });
  }
  return [...linkedBoatsById.values()];
}
