import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gauge from 'lucide-react-native/icons/gauge';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';

/** The entries of the tab bar and the navigation rail. Each has a route in `app/(tabs)`. */
export const DESTINATIONS = [
  { path: '/', labelKey: 'meters.title', icon: Gauge },
  { path: '/charts', labelKey: 'charts.title', icon: ChartColumn },
  { path: '/bills', labelKey: 'billing.title', icon: ReceiptText },
  { path: '/settings', labelKey: 'settings.title', icon: Settings },
] as const;

export function openDestination(path: string): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
