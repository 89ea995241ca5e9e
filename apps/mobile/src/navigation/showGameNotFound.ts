import { type NavigationAction, StackActions } from '@react-navigation/native';
import { showToast, type ToastStore } from '../ui/toastStore';

/** Returns to the Games tab with the "Game not found" toast. */
export function showGameNotFound(
  navigation: { dispatch(action: NavigationAction): void },
  toastStore: ToastStore,
): void {
  navigation.dispatch(StackActions.popTo('Home', { screen: 'Games' }));
  showToast(toastStore, 'gameNotFound');
}
