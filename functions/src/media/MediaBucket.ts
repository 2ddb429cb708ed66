export interface MediaUpload {
  path: string;
  contentType: string;
  sizeBytes: number;
}

export interface MediaBucket {
  /** The public address of the files, with no trailing slash. Empty when none is configured. */
  getBaseUrl(): string;
  /** Returns a URL that accepts a PUT of exactly this content type and size. */
  signUpload(upload: MediaUpload): Promise<string>;
  /** Returns a URL that accepts a DELETE. */
  signRemoval(path: string): Promise<string>;
}
