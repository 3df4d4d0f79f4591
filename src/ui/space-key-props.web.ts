import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

const SELECTABLE_ROLES: PressableProps['role'][] = ['checkbox', 'radio', 'switch', 'tab'];

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web activates only the role `button` with the space key. */
export function getSpaceKeyProps(role: PressableProps['role']): object {
  return SELECTABLE_ROLES.includes(role) ? { onKeyDown: clickOnSpace } : {};
}
