import { z } from 'zod';
import type { CallableContract } from './callable';
import {
  createNullableField,
  documentIdInput,
  nullableText,
  nullableTimestamp,
  requiredTextInput,
  storedText,
  storedTextList,
} from './fields';

export const portalFormatSchema = z.enum(['nautix', 'openMarine']);
export type PortalFormat = z.infer<typeof portalFormatSchema>;
export const deliverySchema = z.enum(['pull', 'push']);
export const uploadErrorSchema = z.enum([
  'credentialRefused',
  'feedRefused',
  'timeout',
  'unreachable',
  'incompleteOffice',
]);
export type UploadError = z.infer<typeof uploadErrorSchema>;

export const PORTAL_FORMAT_NAMES: Record<PortalFormat, string> = {
  nautix: 'NautiX 1.4',
  openMarine: 'Open Marine 1.7',
};

const channelIdentitySchema = z.object({ id: z.string(), workgroupId: z.string() });

export const portalSchema = channelIdentitySchema.extend({
  name: storedText,
  format: portalFormatSchema,
  delivery: deliverySchema,
  feedUrl: nullableText,
  lastFetchedAt: nullableTimestamp,
  uploadUrl: nullableText,
  lastUploadedAt: nullableTimestamp,
  /** Why the latest upload failed. */
  uploadError: createNullableField(uploadErrorSchema),
  /** Boats that left the feed after the last successful upload, so the portal may still show them. */
  withdrawnBoatIds: storedTextList,
});
export type Portal = z.infer<typeof portalSchema>;

export const channelSchema = z.union([
  portalSchema,
  channelIdentitySchema.extend({ format: z.literal('website') }),
]);
export type Channel = z.infer<typeof channelSchema>;

/** Every workgroup has this channel. Its document is stored with its first listing. */
export function getWebsiteChannel(workgroupId: string): Channel {
  return { id: `${workgroupId}-website`, workgroupId, format: 'website' };
}

export function isPortal(channel: Channel): channel is Portal {
  return channel.format !== 'website';
}

/** Members can read the address, so it must not hold `user:password@`. */
const uploadUrlSchema = z.url().regex(/^https:\/\/[^\s/@]+(\/\S*)?$/i);
/** The characters that an HTTP header value can hold. */
const CREDENTIAL_PATTERN = /^[ -~]+$/;

const portalFieldsSchema = z.object({
  name: requiredTextInput,
  format: portalFormatSchema,
  delivery: deliverySchema,
  uploadUrl: z.string().trim().max(2_000).default(''),
  credential: z.string().trim().max(2_000).default(''),
});
export type PortalInput = z.infer<typeof portalFieldsSchema>;

/**
 * An empty `credential` keeps the stored one, but only for `storedUploadUrl`: otherwise an admin
 * could read it by sending it to a server of their own.
 */
export function createPortalInputSchema(storedUploadUrl: string | null) {
  return portalFieldsSchema
    .refine(
      ({ delivery, uploadUrl }) =>
        delivery === 'pull' || uploadUrlSchema.safeParse(uploadUrl).success,
      {
        path: ['uploadUrl'],
        error: 'publishing.invalidUploadUrl',
      },
    )
    .refine(
      ({ delivery, uploadUrl, credential }) =>
        delivery === 'pull' ||
        CREDENTIAL_PATTERN.test(credential) ||
        (credential === '' && uploadUrl === storedUploadUrl),
      { path: ['credential'], error: 'publishing.invalidCredential' },
    );
}

const channelReferenceSchema = z.object({ channelId: documentIdInput });

export const connectPortalContract = {
  name: 'connectPortal',
  requiredRole: 'admin',
  request: createPortalInputSchema(null),
  response: channelReferenceSchema,
} satisfies CallableContract;

export const updatePortalContract = {
  name: 'updatePortal',
  requiredRole: 'admin',
  request: portalFieldsSchema
    .omit({ format: true, delivery: true })
    .extend(channelReferenceSchema.shape),
  response: z.null(),
  timeoutSeconds: 300,
} satisfies CallableContract;

export const replaceFeedUrlContract = {
  name: 'replaceFeedUrl',
  requiredRole: 'admin',
  request: channelReferenceSchema,
  response: z.null(),
} satisfies CallableContract;

export const disconnectPortalContract = {
  ...replaceFeedUrlContract,
  name: 'disconnectPortal',
} satisfies CallableContract;

export const retryPortalContract = {
  name: 'retryPortal',
  requiredRole: 'member',
  request: channelReferenceSchema,
  response: z.null(),
  timeoutSeconds: 300,
} satisfies CallableContract;
