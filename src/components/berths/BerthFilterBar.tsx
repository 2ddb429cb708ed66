import { useCallback, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { berthModeSchema, type BerthFilter } from '../../domain/berth';
import { Chip, ChipBar, ScreenToolbar, SearchField } from '../ui';

export function BerthFilterBar({
  filter,
  onChange,
}: {
  filter: BerthFilter;
  onChange: Dispatch<SetStateAction<BerthFilter>>;
}) {
  const { t } = useTranslation();
  const changeQuery = useCallback(
    (query: string) => onChange(current => ({ ...current, query })),
    [onChange],
  );
  return (
    <>
      <ScreenToolbar>
        <SearchField placeholder={t('berths.searchPlaceholder')} onChangeQuery={changeQuery} />
      </ScreenToolbar>
      <ChipBar>
        {[null, ...berthModeSchema.options].map(mode => (
          <Chip
            key={mode}
            label={mode ? t(`berths.mode.${mode}`) : t('common.all')}
            isSelected={mode === filter.mode}
            onPress={() => onChange({ ...filter, mode })}
          />
        ))}
      </ChipBar>
    </>
  );
}
