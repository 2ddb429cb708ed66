import { FieldValue, getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { CreatedApiKey } from '../../../src/domain/apiKey';
import type { PublishingAdapters } from '../publishing/PublishingContext';
import { generateToken, hashValues } from '../shared/tokens';
import { fetchDocument, queryWorkgroup } from '../shared/records';

const PREFIX_LENGTH = 10;

const keyOwnerSchema = z.object({ workgroupId: z.string(), apiKeyId: z.string() });
export type KeyOwner = z.infer<typeof keyOwnerSchema>;

function getHashReference(key: string) {
  return getFirestore().doc(`apiKeyHashes/${hashValues(key)}`);
}

export function createEmbedCode(
  { getPluginUrl, getFunctionsUrl }: PublishingAdapters,
  key: string,
): string {
  return `<script src="${getPluginUrl()}" data-api="${getFunctionsUrl()}/websiteApi" data-key="${key}" defer></script>`;
}

/** Stores the hash of `key`, and returns the id of its `apiKeys` document. */
export async function storeApiKey(workgroupId: string, name: string, key: string): Promise<string> {
  const reference = getFirestore().collection('apiKeys').doc();
  await getFirestore()
    .batch()
    .create(reference, {
      workgroupId,
      name,
      prefix: key.slice(0, PREFIX_LENGTH),
      createdAt: FieldValue.serverTimestamp(),
    })
    .create(getHashReference(key), { workgroupId, apiKeyId: reference.id })
    .commit();
  return reference.id;
}

export async function createApiKey(
  adapters: PublishingAdapters,
  workgroupId: string,
  name: string,
): Promise<CreatedApiKey> {
  const key = `kls_${generateToken()}`;
  return {
    apiKeyId: await storeApiKey(workgroupId, name, key),
    key,
    embedCode: createEmbedCode(adapters, key),
  };
}

/** Does nothing for a key that is already revoked or belongs to another workgroup. */
export async function revokeApiKey({ workgroupId, apiKeyId }: KeyOwner): Promise<null> {
  const firestore = getFirestore();
  const hashes = await queryWorkgroup('apiKeyHashes', workgroupId)
    .where('apiKeyId', '==', apiKeyId)
    .get();
  const [hashDocument] = hashes.docs;
  if (hashDocument)
    await firestore
      .batch()
      .delete(hashDocument.ref)
      .delete(firestore.doc(`apiKeys/${apiKeyId}`))
      .commit();
  return null;
}

export function findKeyOwner(key: string): Promise<KeyOwner | null> {
  return fetchDocument(keyOwnerSchema, getHashReference(key));
}
