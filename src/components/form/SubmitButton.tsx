import type { ComponentProps } from 'react';
import { Button } from '../ui';
import { useSubmit } from './Form';

export function SubmitButton(props: Omit<ComponentProps<typeof Button>, 'onPress'>) {
  return <Button {...props} onPress={useSubmit()} />;
}
