import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Avatar, TabHeader, Text, Touchable } from '../../components/ui';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormat } from '../../hooks/useFormat';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

const NARROW_SCREEN_WIDTH = 360;

function getDayPeriod(time: number) {
  const hour = new Date(time).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function TodayHeader({ now }: { now: number }) {
  const { t } = useTranslation();
  const { formatWeekdayAndDate } = useFormat();
  const navigation = useNavigation();
  const { name } = useCurrentUser();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_SCREEN_WIDTH;
  return (
    <TabHeader
      title={
        <>
          <Text variant="small" color="textSecondary">
            {formatWeekdayAndDate(now)}
          </Text>
          <Text variant={isNarrow ? 'title' : 'screenTitle'} role="heading" numberOfLines={2}>
            {t(`today.greeting.${getDayPeriod(now)}`, { name: name.split(' ')[0] })}
          </Text>
        </>
      }
    >
      <Touchable label={t('settings.title')} onPress={() => navigation.navigate('Settings')}>
        <Avatar name={name} size={MIN_TOUCH_SIZE} isFilled />
      </Touchable>
    </TabHeader>
  );
}
