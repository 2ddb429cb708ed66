interface DownloadLimits {
  maxSizeBytes: number;
  /** Covers the response body too. */
  timeoutMs: number;
}

/** Follows no redirect, because the caller has verified only `url`. */
export async function downloadFile(
  url: string,
  { maxSizeBytes, timeoutMs }: DownloadLimits,
): Promise<Buffer> {
  const { ok, status, body } = await fetch(url, {
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!ok || !body) throw new Error(`status must be 200, received ${status}`);

  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for await (const chunk of body) {
    sizeBytes += chunk.length;
    if (sizeBytes > maxSizeBytes) throw new Error(`size must be at most ${maxSizeBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
