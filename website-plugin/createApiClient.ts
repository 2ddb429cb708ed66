import type { Locale } from '../src/domain/locale';
import type { PublicBoat, PublicBoatPage } from '../src/domain/publicBoat';

const REQUEST_TIMEOUT_MS = 30_000;

/** `status` is 0 when no response arrived. */
type ApiResult<Data> = { isOk: true; data: Data } | { isOk: false; status: number; field?: string };

export function createApiClient(apiUrl: string, key: string, lang: Locale) {
  async function sendRequest<Data>(path: string, body?: object): Promise<ApiResult<Data>> {
    try {
      const response = await fetch(`${apiUrl}/v1/${path}`, {
        method: body ? 'POST' : 'GET',
        headers: {
          Authorization: `Bearer ${key}`,
          ...(body && { 'Content-Type': 'application/json' }),
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      const data = (await response.json()) as Data & { error?: { field?: string } };
      return response.ok
        ? { isOk: true, data }
        : { isOk: false, status: response.status, field: data.error?.field };
    } catch {
      return { isOk: false, status: 0 };
    }
  }

  return {
    listBoats: (parameters: Record<string, string>) =>
      sendRequest<PublicBoatPage>(`boats?${new URLSearchParams({ ...parameters, lang })}`),
    fetchBoat: (boatId: string) => sendRequest<PublicBoat>(`boats/${boatId}?lang=${lang}`),
    recordVisit: (boatId: string, visitorId: string | null) =>
      sendRequest('visits', { boatId, visitorId }),
    sendEnquiry: (fields: object) => sendRequest('enquiries', { ...fields, lang }),
  };
}
