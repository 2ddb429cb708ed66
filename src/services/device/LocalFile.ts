/** A file on this phone. Its `uri` is never written to Firestore. */
export interface LocalFile {
  uri: string;
  name: string;
  contentType: string;
  sizeBytes: number;
}
