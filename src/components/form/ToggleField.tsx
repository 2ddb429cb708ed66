import { ListRow, RowGroup, Toggle } from '../ui';
import { useFormField } from './useFormField';

export function ToggleField({ name, label, hint }: { name: string; label: string; hint?: string }) {
  const { value, setValue } = useFormField<boolean>(name);
  return (
    <RowGroup>
      <ListRow
        title={label}
        subtitle={hint}
        control={<Toggle label={label} value={value} onChange={setValue} />}
      />
    </RowGroup>
  );
}
