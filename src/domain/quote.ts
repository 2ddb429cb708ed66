import { workgroupRecordSchema } from './fields';

export const quoteSchema = workgroupRecordSchema;
