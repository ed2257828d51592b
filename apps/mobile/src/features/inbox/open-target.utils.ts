import type { PushTarget } from '@/services/push/push';
import { StackActions, type StackActionType } from '@react-navigation/native';

/** Pushes, so that a screen of the same kind keeps what was typed in it. */
export function actionFor({ screen, ...params }: PushTarget): StackActionType {
  return screen === 'Today' || screen === 'Social' || screen === 'Clients'
    ? StackActions.popTo('Home', { screen })
    : StackActions.push(screen, params);
}
