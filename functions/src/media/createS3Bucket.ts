import { AwsV4Signer } from 'aws4fetch';
import { HttpsError } from 'firebase-functions/https';
import type { MediaBucket } from './MediaBucket';

const SIGNATURE_LIFETIME_SECONDS = 600;

/** Read on each use, because a Cloud Functions param has no value during deployment. */
interface Setting {
  value(): string;
}

interface S3Settings {
  bucketUrl: Setting;
  /** Empty when files are read from `bucketUrl`. */
  publicUrl: Setting;
  region: Setting;
  accessKeyId: Setting;
  secretAccessKey: Setting;
}

function readBaseUrl(setting: Setting): string {
  return setting.value().trim().replace(/\/+$/, '');
}

export function createS3Bucket(settings: S3Settings): MediaBucket {
  async function signRequest(method: string, path: string, headers?: Record<string, string>) {
    const bucketUrl = readBaseUrl(settings.bucketUrl);
    if (bucketUrl === '')
      throw new HttpsError('failed-precondition', 'MEDIA_BUCKET_URL is not set');
    const signer = new AwsV4Signer({
      url: `${bucketUrl}/${path}?X-Amz-Expires=${SIGNATURE_LIFETIME_SECONDS}`,
      method,
      headers,
      region: settings.region.value(),
      accessKeyId: settings.accessKeyId.value(),
      secretAccessKey: settings.secretAccessKey.value(),
      service: 's3',
      signQuery: true,
      // By default aws4fetch leaves Content-Type and Content-Length unsigned.
      allHeaders: true,
    });
    return (await signer.sign()).url.href;
  }

  return {
    getBaseUrl: () => readBaseUrl(settings.publicUrl) || readBaseUrl(settings.bucketUrl),
    signUpload: ({ path, contentType, sizeBytes }) =>
      signRequest('PUT', path, {
        'Content-Type': contentType,
        'Content-Length': String(sizeBytes),
      }),
    signRemoval: path => signRequest('DELETE', path),
  };
}
