import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { getRootCauseMessage } from '../../i18n/describe-failure';
import { AppThemeProvider } from './app-theme-provider';
import { StartupProblemScreen } from './startup-problem-screen';

export function CrashScreen({ error }: ErrorBoundaryProps): ReactElement {
  return (
    <AppThemeProvider>
      <StartupProblemScreen reason="crashed" detail={getRootCauseMessage(error)} />
    </AppThemeProvider>
  );
}
