import { CommonActions, useNavigation, type NavigationAction } from '@react-navigation/native';
import { useDeleteConfirmation } from './useDeleteConfirmation';

const CLOSE_ON_DELETION = { ...CommonActions.goBack(), payload: { isDeletion: true } };

/** A form lets this action pass, because the changes to a deleted record cannot be saved. */
export function isCloseOnDeletion(action: NavigationAction): boolean {
  return action.payload === CLOSE_ON_DELETION.payload;
}

/** Returns a function that asks, then deletes the record that the screen shows and closes it. */
export function useDeleteAndClose() {
  const navigation = useNavigation();
  const confirmDeletion = useDeleteConfirmation();
  return async (title: string, message: string, deleteRecord: () => Promise<void>) => {
    if (!(await confirmDeletion(title, message))) return;
    // The screen closes first, or it would show "No longer available" during the transition.
    navigation.dispatch(CLOSE_ON_DELETION);
    await deleteRecord();
  };
}
