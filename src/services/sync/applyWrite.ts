import isEqual from 'fast-deep-equal';
import { photoListSchema, sortPhotos } from '../../domain/boat';
import { CACHED_SCHEMAS } from '../../domain/cachedCollections';
import type { WorkgroupRecord } from '../../domain/fields';
import { isFieldMap } from './diffFields';
import type { FieldChange, Write } from './mutation';

type PhotoChange = Extract<FieldChange, { urls: string[] }>;

function calculatePhotoUrls(currentUrls: string[], { operation, urls }: PhotoChange): string[] {
  const otherUrls = currentUrls.filter(url => !urls.includes(url));
  switch (operation) {
    case 'appendPhotos':
      return [...otherUrls, ...urls];
    case 'removePhotos':
      return otherUrls;
    case 'reorderPhotos':
      return [...urls.filter(url => currentUrls.includes(url)), ...otherUrls];
  }
}

function excludeElements(elements: unknown[], excludedElements: unknown[]): unknown[] {
  return elements.filter(element => !excludedElements.some(excluded => isEqual(element, excluded)));
}

/** Returns the value that a field has after `change`, as Firestore would compute it. */
export function calculateFieldValue(currentValue: unknown, change: FieldChange): unknown {
  const elements: unknown[] = Array.isArray(currentValue) ? currentValue : [];
  switch (change.operation) {
    case 'set':
      return change.value;
    case 'delete':
      return undefined;
    case 'arrayUnion':
      return [...elements, ...new Set(excludeElements(change.values, elements))];
    case 'arrayRemove':
      return excludeElements(elements, change.values);
    default: {
      const currentUrls = sortPhotos(photoListSchema.parse(elements)).map(photo => photo.url);
      return calculatePhotoUrls(currentUrls, change).map((url, order) => ({ url, order }));
    }
  }
}

function applyChange(
  currentValue: unknown,
  [key, ...remainingPath]: string[],
  change: FieldChange,
): unknown {
  if (key === undefined) return calculateFieldValue(currentValue, change);
  const currentFields = isFieldMap(currentValue) ? currentValue : {};
  const fields = {
    ...currentFields,
    [key]: applyChange(currentFields[key], remainingPath, change),
  };
  if (fields[key] === undefined) delete fields[key];
  return fields;
}

/** Returns the local result of `write`; undefined means that the record does not exist. */
export function applyWrite(
  record: WorkgroupRecord | undefined,
  write: Write,
  workgroupId: string,
): WorkgroupRecord | undefined {
  const schema = CACHED_SCHEMAS[write.collection];
  switch (write.kind) {
    case 'create':
      return schema.parse({ ...write.fields, id: write.id, workgroupId });
    case 'update':
      return (
        record &&
        schema.parse(
          write.changes.reduce<unknown>(
            (fields, change) => applyChange(fields, change.path, change),
            record,
          ),
        )
      );
    case 'delete':
      return undefined;
  }
}
