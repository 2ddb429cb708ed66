import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getBoatTitle, getCoverUrl } from '../../domain/boat';
import { DEFAULT_BOAT_FILTER, filterBoats } from '../../domain/boatFilter';
import { useBoats, useBoatsById } from '../../hooks/useBoats';
import { joinDetails } from '../../i18n/joinDetails';
import { PickerField, type PickerFieldProps, type PickerSheetProps } from '../form';
import { NetworkBadge } from '../marketplace/NetworkBadge';
import { BottomSheet, PickerList } from '../ui';
import { BoatThumbnail } from './BoatImage';
import { NoBoatsState } from './NoBoatsState';

function BoatPickerList({ selectedValue, onSelect, onClose }: PickerSheetProps) {
  const { t } = useTranslation();
  const boats = useBoats();
  const [query, setQuery] = useState('');
  const results = useMemo(
    () => filterBoats(boats, { ...DEFAULT_BOAT_FILTER, sortOrder: 'title' }, query),
    [boats, query],
  );
  if (boats.length === 0) return <NoBoatsState />;
  return (
    <PickerList
      items={results}
      searchPlaceholder={t('common.search')}
      onChangeQuery={setQuery}
      getKey={boat => boat.id}
      getRowProps={boat => ({
        title: getBoatTitle(boat),
        leading: <BoatThumbnail url={getCoverUrl(boat)} />,
        subtitle: joinDetails(
          boat.year,
          boat.name,
          boat.status !== 'available' && t(`boats.status.${boat.status}`),
        ),
        trailing: <NetworkBadge boat={boat} />,
        isSelected: boat.id === selectedValue,
        onPress: () => {
          onClose();
          return onSelect(boat.id);
        },
      })}
    />
  );
}

export function BoatPickerSheet(props: PickerSheetProps) {
  return (
    <BottomSheet {...props} isTall>
      <BoatPickerList {...props} />
    </BottomSheet>
  );
}

export function BoatField(props: PickerFieldProps) {
  const boatsById = useBoatsById();
  function getTitle(boatId: string) {
    const boat = boatsById.get(boatId);
    return boat && getBoatTitle(boat);
  }
  return (
    <PickerField
      {...props}
      icon="boat-outline"
      getText={getTitle}
      renderSheet={sheetProps => <BoatPickerSheet {...sheetProps} />}
    />
  );
}
