import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { countDaysBetween, toCalendarDate } from '../../domain/calendarDate';
import { getProfile, type Conversation } from '../../domain/conversation';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';

export function getFirstName({ name }: { name: string }): string {
  return name.split(' ')[0] ?? name;
}

export function useChatLabels() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { formatTime, formatWeekday, formatShortDate } = useFormat();
  const today = useToday();

  function formatDay(time: number): string {
    const dayCount = countDaysBetween(toCalendarDate(time), today);
    if (dayCount <= 0) return t('common.today');
    if (dayCount === 1) return t('common.yesterday');
    if (dayCount >= 7) return formatShortDate(time);
    // Most of the languages write weekdays in lower case, but here each one starts a label.
    return formatWeekday(time).replace(/^./, initial => initial.toUpperCase());
  }

  function formatTimeOrDay(time: number): string {
    return toCalendarDate(time) === today ? formatTime(time) : formatDay(time);
  }

  /** `Luca: `, or nothing where the conversation's title already names the sender. */
  function formatSenderPrefix(conversation: Conversation, senderId: string): string {
    if (senderId === userId) return `${t('chat.you')}: `;
    return conversation.kind === 'group'
      ? `${getFirstName(getProfile(conversation, senderId))}: `
      : '';
  }

  return { formatDay, formatTimeOrDay, formatSenderPrefix };
}
