import { defineSecret, defineString } from 'firebase-functions/params';
import type { MediaAdapters } from './createMediaFunctions';
import { createS3Bucket } from './createS3Bucket';

const secretAccessKey = defineSecret('MEDIA_SECRET_ACCESS_KEY');

export const mediaAdapters: MediaAdapters = {
  mediaSecrets: [secretAccessKey],
  mediaBucket: createS3Bucket({
    bucketUrl: defineString('MEDIA_BUCKET_URL', { default: '' }),
    publicUrl: defineString('MEDIA_PUBLIC_URL', { default: '' }),
    region: defineString('MEDIA_REGION', { default: 'us-east-1' }),
    accessKeyId: defineString('MEDIA_ACCESS_KEY_ID', { default: '' }),
    secretAccessKey,
  }),
};
