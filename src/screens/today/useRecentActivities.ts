import { useMemo } from 'react';
import type { Activity } from '../../domain/activity';
import { toLocalDate } from '../../domain/calendarDate';
import { ENQUIRY_WINDOW_MS } from '../../domain/callSuggestions';
import { useRecords } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';

/** The cached activities of today and of the enquiry window before it. */
export function useRecentActivities(): Activity[] {
  const activities = useRecords('activities');
  const startTime = toLocalDate(useToday()).getTime() - ENQUIRY_WINDOW_MS;
  return useMemo(() => activities.filter(({ at }) => at >= startTime), [activities, startTime]);
}
