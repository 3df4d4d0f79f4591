import { Fragment } from 'react';

/** A phone detaches the views of inactive tabs, so they need no wrapper. */
export const TabScene = Fragment;
