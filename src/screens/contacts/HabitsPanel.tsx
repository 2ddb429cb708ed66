import { useTranslation } from 'react-i18next';
import { useHabitTexts } from '../../components/contacts/useHabitTexts';
import { Panel, Text } from '../../components/ui';
import type { Habits } from '../../domain/contact';
import { ValueGrid } from './ValueGrid';

const HABIT_NAMES = ['boatTypes', 'length', 'budget', 'homePort'] as const;

export function HabitsPanel({ habits }: { habits: Habits }) {
  const { t } = useTranslation();
  const formatHabits = useHabitTexts();
  const texts = formatHabits(habits);
  if (HABIT_NAMES.every(name => texts[name] === '')) return null;
  return (
    <Panel>
      <Text variant="rowTitle" role="heading">
        {t('contacts.habits')}
      </Text>
      <ValueGrid
        items={HABIT_NAMES.map(name => ({
          label: t(`contacts.habit.${name}`),
          value: texts[name],
        }))}
      />
    </Panel>
  );
}
