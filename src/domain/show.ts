import { workgroupRecordSchema } from './fields';

export const showSchema = workgroupRecordSchema;
