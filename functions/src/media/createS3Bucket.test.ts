import { createS3Bucket } from './createS3Bucket';

function createBucket(bucketUrl: string, publicUrl = '') {
  return createS3Bucket({
    bucketUrl: { value: () => bucketUrl },
    publicUrl: { value: () => publicUrl },
    region: { value: () => 'us-east-1' },
    accessKeyId: { value: () => 'test-key' },
    secretAccessKey: { value: () => 'test-secret' },
  });
}

it('signs the size and content type of an upload for ten minutes', async () => {
  const signedUrl = await createBucket('https://s3.example/media').signUpload({
    path: 'a.jpg',
    contentType: 'image/jpeg',
    sizeBytes: 5,
  });

  expect(Object.fromEntries(new URL(signedUrl).searchParams)).toMatchObject({
    'X-Amz-SignedHeaders': 'content-length;content-type;host',
    'X-Amz-Expires': '600',
  });
});

it.each([
  ['', 'https://s3.example/media'],
  ['https://cdn.example/', 'https://cdn.example'],
])('derives the base URL when the public URL is "%s"', (publicUrl, expectedUrl) => {
  expect(createBucket('https://s3.example/media/', publicUrl).getBaseUrl()).toBe(expectedUrl);
});

it('names the missing setting when no bucket is configured', async () => {
  await expect(createBucket('').signRemoval('a.jpg')).rejects.toThrow(
    'MEDIA_BUCKET_URL is not set',
  );
});
