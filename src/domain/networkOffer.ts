import { workgroupRecordSchema } from './fields';

export const networkOfferSchema = workgroupRecordSchema;
