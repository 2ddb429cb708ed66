import isEqual from 'fast-deep-equal';
import { adminFirestore } from '../../dev/adminFirestore';
import { fetchDocuments } from '../../functions/src/shared/records';
import { CACHED_SCHEMAS } from '../../src/domain/cachedCollections';
import type { WorkgroupRecord } from '../../src/domain/fields';
import { queryServerRecords } from '../support/factories';
import type { SimulatedClient } from './SimulatedClient';

const COLLECTIONS = ['contacts', 'boats', 'cards'] as const;

function listDifferences(
  serverRecords: WorkgroupRecord[],
  cachedRecords: ReadonlyMap<string, WorkgroupRecord>,
): string[] {
  const serverIds = new Set(serverRecords.map(({ id }) => id));
  const deletedIds = [...cachedRecords.keys()].filter(id => !serverIds.has(id));
  const staleRecords = serverRecords.filter(
    record =>
      !isEqual({ ...record, updatedAt: 0 }, { ...cachedRecords.get(record.id), updatedAt: 0 }),
  );
  return [
    ...deletedIds.map(id => `holds deleted record ${id}`),
    ...staleRecords.map(({ id }) => `lacks the current version of record ${id}`),
  ];
}

/** Compares a client with the server, and describes each violated guarantee. */
export async function findViolations(client: SimulatedClient): Promise<string[]> {
  const { userId, workgroupId, sync } = client.device.getSession();
  const violations: string[] = [];
  const serverIds = new Set<string>();

  for (const name of COLLECTIONS) {
    const serverRecords = await fetchDocuments<WorkgroupRecord>(
      CACHED_SCHEMAS[name],
      queryServerRecords(name, workgroupId),
    );
    serverRecords.forEach(({ id }) => serverIds.add(id));
    for (const difference of listDifferences(serverRecords, sync.store.getRecords(name))) {
      violations.push(`the ${name} cache of user ${userId} ${difference}`);
    }
  }

  const receipts = (await adminFirestore.collection(`users/${userId}/mutations`).get()).docs;
  const receiptsById = new Map(receipts.map(receipt => [receipt.id, receipt]));
  const rejectedIds = new Set(
    client
      .listQueuedMutations()
      .filter(({ status }) => status === 'rejected')
      .map(({ id }) => id),
  );

  for (const { id, writes } of client.savedMutations.values()) {
    const receipt = receiptsById.get(id);
    if (!receipt) {
      if (!rejectedIds.has(id)) violations.push(`mutation ${id} was neither applied nor reported`);
      continue;
    }
    if (rejectedIds.has(id)) violations.push(`mutation ${id} was applied but reported as refused`);
    if (!receipt.createTime.isEqual(receipt.updateTime))
      violations.push(`mutation ${id} was applied twice`);
    if (writes.some(write => write.kind === 'delete' && serverIds.has(write.id)))
      violations.push(`the record that mutation ${id} deleted exists`);
  }
  return violations;
}
