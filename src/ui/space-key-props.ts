import type { PressableProps } from 'react-native';

/** A phone's system handles a hardware keyboard itself. */
export const getSpaceKeyProps: (role: PressableProps['role']) => object = () => ({});
