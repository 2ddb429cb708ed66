import { workgroupRecordSchema } from './fields';

export const showVisitSchema = workgroupRecordSchema;
