import { toLocalDate, type LocalDate } from '../../domain/time/local-date';
import { useFormatter } from '../../i18n/formatter-context';
import { useCurrentTime } from './use-current-time';

export function useToday(): LocalDate {
  return toLocalDate(useCurrentTime(), useFormatter().timeZone);
}
