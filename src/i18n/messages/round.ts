import { defineMessages } from '../define-messages';

export const round = defineMessages({
  en: {
    title: 'Reading round',
    titleFor: 'Reading round: {{name}}',
    startDue_one: 'Read the meter that is due',
    startDue_other: 'Read the {{count}} meters that are due',
    position: '{{position}} of {{total}}',
    next: 'Next',
    skip: 'Skip',
    scan: 'Scan',
    duplicateMinute: 'This meter already has a reading in this minute. Skip it, or wait a moment.',
    saved_zero: 'No reading saved',
    saved_one: '1 reading saved',
    saved_other: '{{count}} readings saved',
    summaryHint: 'Tap a meter to correct or add its reading.',
    skipped: 'Skipped',
    empty: { title: 'Nothing to read', message: 'No meter is waiting for a reading.' },
  },
  de: {
    title: 'Ableserunde',
    titleFor: 'Ableserunde: {{name}}',
    startDue_one: 'Fälligen Zähler ablesen',
    startDue_other: '{{count}} fällige Zähler ablesen',
    position: '{{position}} von {{total}}',
    next: 'Weiter',
    skip: 'Auslassen',
    scan: 'Scannen',
    duplicateMinute:
      'In dieser Minute gibt es schon einen Stand. Lass den Zähler aus oder warte kurz.',
    saved_zero: 'Kein Stand gespeichert',
    saved_one: '1 Stand gespeichert',
    saved_other: '{{count}} Stände gespeichert',
    summaryHint: 'Tippe auf einen Zähler, um den Stand zu ändern oder nachzutragen.',
    skipped: 'Ausgelassen',
    empty: { title: 'Nichts abzulesen', message: 'Kein Zähler wartet auf einen Stand.' },
  },
});
