import { workgroupRecordSchema } from './fields';

export const berthSchema = workgroupRecordSchema;
