import { z } from 'zod';
import indexConfiguration from '../../firestore.indexes.json';
import { HOST, PORTS, PROJECT_ID } from '../config';

const indexSchema = z.object({
  queryScope: z.string(),
  fields: z.array(
    z.object({
      fieldPath: z.string(),
      order: z.string().optional(),
      arrayConfig: z.string().optional(),
    }),
  ),
});
const usageSchema = z.object({
  reports: z.array(z.object({ index: indexSchema.extend({ name: z.string() }) })).default([]),
});
type Index = z.infer<typeof indexSchema> & { collectionGroup: string };

/**
 * The report does not say how a field was used. These are only ever compared for equality, which
 * Firestore serves from its automatic indexes, except in a collection group query.
 */
const EQUALITY_FIELD_PATTERN =
  /(Ids?|Tokens)$|^(prefixes|searchKeys)\.|^(active|channel|email|format|keys|kind|role|state|status|type)$/;

function needsCompositeIndex({ queryScope, fields }: Index): boolean {
  if (queryScope === 'COLLECTION_GROUP') return true;
  return fields.length > 1 && !fields.every(field => EQUALITY_FIELD_PATTERN.test(field.fieldPath));
}

function serializeIndex({ collectionGroup, queryScope, fields }: Index): string {
  return JSON.stringify({ collectionGroup, queryScope, fields });
}

/** The emulator enforces no index, so this compares the queries it ran with firestore.indexes.json. */
export async function findMissingIndexes(): Promise<string[]> {
  const projectPath = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `http://${HOST}:${PORTS.firestore}/emulator/v1/${projectPath}:indexUsage?database=${projectPath}/databases/(default)`,
  );
  const usedIndexes = usageSchema.parse(await response.json()).reports.map(({ index }) => ({
    collectionGroup: index.name.split('/').at(-3) ?? '',
    queryScope: index.queryScope,
    fields: index.fields.filter(field => field.fieldPath !== '__name__'),
  }));
  const declaredIndexes = indexConfiguration.indexes.map(serializeIndex);
  return [...new Set(usedIndexes.filter(needsCompositeIndex).map(serializeIndex))].filter(
    index => !declaredIndexes.includes(index),
  );
}
