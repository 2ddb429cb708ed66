const STORAGE_KEY = 'keelson.visitorId';

/** `crypto.randomUUID` exists only on HTTPS pages. */
export function generateId(): string {
  return crypto.getRandomValues(new Uint32Array(6)).join('-');
}

export function readVisitorId(): string | null {
  try {
    return localStorage.getItem(STORAGE_KEY);
  } catch {
    return null;
  }
}

export function storeVisitorId(visitorId: string): void {
  try {
    localStorage.setItem(STORAGE_KEY, visitorId);
  } catch {
    // The visitor has blocked storage, so their later visits are anonymous.
  }
}
