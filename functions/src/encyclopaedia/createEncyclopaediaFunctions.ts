import { onDocumentWritten } from 'firebase-functions/firestore';
import { searchEncyclopaediaContract } from '../../../src/domain/encyclopaedia';
import { createCallable } from '../shared/createCallable';
import { getSharedTitle, indexSharedBoat } from './indexSharedBoat';
import { searchEncyclopaedia } from './searchEncyclopaedia';

export function createEncyclopaediaFunctions() {
  return {
    searchEncyclopaedia: createCallable(searchEncyclopaediaContract, async (caller, { query }) => ({
      proposals: await searchEncyclopaedia(caller.workgroupId, query),
    })),
    indexSharedBoat: onDocumentWritten(
      { document: 'boats/{boatId}', retry: true },
      async ({ data, params }) => {
        if (getSharedTitle(data?.before) === getSharedTitle(data?.after)) return;
        await indexSharedBoat(params.boatId);
      },
    ),
  };
}
