import { z } from 'zod';
import { storedBoolean, storedText, storedTextList, workgroupRecordSchema } from './fields';
import { localeSchema } from './locale';

export const roleSchema = z.enum(['admin', 'member']);
export type Role = z.infer<typeof roleSchema>;

export const userSchema = workgroupRecordSchema.extend({
  name: storedText,
  email: storedText,
  role: roleSchema.catch('member'),
  locale: localeSchema.catch('en'),
  pushTokens: storedTextList,
  notificationsEnabled: z.boolean().catch(true),
  active: storedBoolean,
});
export type User = z.infer<typeof userSchema>;
