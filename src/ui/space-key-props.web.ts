import type { KeyboardEvent } from 'react';
import type { PressableProps } from 'react-native';

const CHECKABLE_ROLES: PressableProps['role'][] = ['checkbox', 'radio', 'switch'];

function clickOnSpace(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return;
  event.preventDefault();
  if (!event.repeat) event.currentTarget.click();
}

/** react-native-web activates only the role `button` with the space key. */
export function getSpaceKeyProps(role: PressableProps['role']): object {
  return CHECKABLE_ROLES.includes(role) ? { onKeyDown: clickOnSpace } : {};
}
