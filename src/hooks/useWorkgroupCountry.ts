import { useSession } from '../context/SessionContext';
import { useRecord } from './useRecords';

/** ISO 3166-1 alpha-2, or empty until the workgroup has loaded. */
export function useWorkgroupCountry(): string {
  return useRecord('workgroups', useSession().workgroupId)?.country ?? '';
}
