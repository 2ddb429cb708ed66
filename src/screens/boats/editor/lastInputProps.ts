import { Keyboard, type TextInputProps } from 'react-native';

/** For the last input of a step, whose successor is hidden and cannot take the focus. */
export const LAST_INPUT_PROPS: TextInputProps = {
  enterKeyHint: 'done',
  onSubmitEditing: () => Keyboard.dismiss(),
};
