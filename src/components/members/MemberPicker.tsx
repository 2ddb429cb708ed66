import { useActiveMembers } from '../../hooks/useActiveMembers';
import { useRecordsById } from '../../hooks/useRecords';
import { PickerField, type PickerFieldProps, type PickerSheetProps } from '../form';
import { ActionSheet, Avatar } from '../ui';

/** Picks the id of an active member. */
export function MemberPickerSheet({
  selectedValue,
  onSelect,
  excludedUserId,
  ...sheetProps
}: PickerSheetProps & { excludedUserId?: string }) {
  const members = useActiveMembers().filter(member => member.id !== excludedUserId);
  return (
    <ActionSheet
      {...sheetProps}
      actions={members.map(member => ({
        title: member.name,
        subtitle: member.email,
        leading: <Avatar name={member.name} />,
        isSelected: member.id === selectedValue,
        onPress: () => onSelect(member.id),
      }))}
    />
  );
}

export function MemberField(props: PickerFieldProps) {
  const usersById = useRecordsById('users');
  return (
    <PickerField
      {...props}
      icon="person-circle-outline"
      getText={id => usersById.get(id)?.name}
      renderSheet={sheetProps => <MemberPickerSheet {...sheetProps} />}
    />
  );
}
