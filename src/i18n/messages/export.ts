import { defineMessages } from '../define-messages';

export const exportMessages = defineMessages({
  en: {
    title: 'Export',
    settingsHint: 'A PDF to hand over, or CSV for a spreadsheet',
    empty: {
      title: 'No meters yet',
      message: 'Once you have a meter with readings, you can export them as PDF or CSV.',
    },
    format: 'Format',
    formatHints: {
      pdf: 'A report to print, or to send to your landlord or supplier.',
      csv: 'A table for Excel, Numbers or another app.',
    },
    range: 'Period',
    ranges: {
      all: 'Everything',
      thisYear: 'This year',
      lastYear: 'Last year',
      twelveMonths: 'The last 12 months',
      custom: 'Choose dates',
    },
    includesCharts: 'Include charts',
    includesCosts: 'Include costs and bills',
    includesReadings: 'List readings and notes',
    csvContent: 'Contents',
    csvContents: { readings: 'Readings', analysis: 'Analysis' },
    csvHints: {
      readings: 'Every reading with its note. You can import this file again.',
      analysis: 'Use and cost for each day, week, month, quarter or year.',
    },
    analysisUnit: 'One row for each',
    analysisUnits: { day: 'Day', week: 'Week', month: 'Month', quarter: 'Quarter', year: 'Year' },
    meters: 'Meters',
    allMeters: 'All meters',
    archived: 'Archived',
    submit: { pdf: 'Export PDF', csv: 'Export CSV' },
    omitReadings: 'Export without the list',
    creating: 'Creating the file…',
    failed: 'Not exported',
    failure:
      'Check that this device has free storage and, in a browser, a connection. Then try again. ({{cause}})',
    problems: {
      noMeters: { title: 'No meter chosen', message: 'Tick at least one meter.' },
      noReadings: {
        title: 'Nothing to export',
        message: 'There are no readings in this period. Choose a longer period or other meters.',
      },
      onlyVirtual: {
        title: 'No readings of its own',
        message: 'A virtual meter is calculated from others. Export its analysis or a PDF instead.',
      },
      noUse: {
        title: 'Nothing to analyse yet',
        message: 'Use is known only between two readings. Add one, or choose a longer period.',
      },
      tooManyReadings: {
        title: 'Too many readings to list',
        message:
          'This period has {{readingCount}} readings, and a PDF lists at most {{limit}}. Leave out the list, choose a shorter period, or export them as CSV.',
      },
    },
  },
  de: {
    title: 'Export',
    settingsHint: 'Ein PDF zum Weitergeben oder CSV für Tabellen',
    empty: {
      title: 'Noch keine Zähler',
      message:
        'Sobald du einen Zähler mit Ständen hast, kannst du sie als PDF oder CSV exportieren.',
    },
    format: 'Format',
    formatHints: {
      pdf: 'Ein Bericht zum Drucken oder für Vermieter und Versorger.',
      csv: 'Eine Tabelle für Excel, Numbers oder eine andere App.',
    },
    range: 'Zeitraum',
    ranges: {
      all: 'Alles',
      thisYear: 'Dieses Jahr',
      lastYear: 'Letztes Jahr',
      twelveMonths: 'Die letzten 12 Monate',
      custom: 'Frei wählen',
    },
    includesCharts: 'Mit Diagrammen',
    includesCosts: 'Mit Kosten und Abrechnung',
    includesReadings: 'Mit Ständen und Notizen',
    csvContent: 'Inhalt',
    csvContents: { readings: 'Zählerstände', analysis: 'Auswertung' },
    csvHints: {
      readings: 'Jeder Stand mit seiner Notiz. Diese Datei kannst du wieder importieren.',
      analysis: 'Verbrauch und Kosten je Tag, Woche, Monat, Quartal oder Jahr.',
    },
    analysisUnit: 'Eine Zeile je',
    analysisUnits: { day: 'Tag', week: 'Woche', month: 'Monat', quarter: 'Quartal', year: 'Jahr' },
    meters: 'Zähler',
    allMeters: 'Alle Zähler',
    archived: 'Archiviert',
    submit: { pdf: 'PDF exportieren', csv: 'CSV exportieren' },
    omitReadings: 'Ohne die Liste exportieren',
    creating: 'Datei wird erstellt …',
    failed: 'Nicht exportiert',
    failure:
      'Prüfe, ob dieses Gerät freien Speicher und im Browser eine Verbindung hat. Versuche es dann erneut. ({{cause}})',
    problems: {
      noMeters: { title: 'Kein Zähler gewählt', message: 'Wähle mindestens einen Zähler aus.' },
      noReadings: {
        title: 'Nichts zu exportieren',
        message:
          'In diesem Zeitraum gibt es keine Stände. Wähle einen längeren Zeitraum oder andere Zähler.',
      },
      onlyVirtual: {
        title: 'Keine eigenen Stände',
        message:
          'Ein virtueller Zähler wird aus anderen berechnet. Exportiere stattdessen seine Auswertung oder ein PDF.',
      },
      noUse: {
        title: 'Noch nichts auszuwerten',
        message:
          'Der Verbrauch ist nur zwischen zwei Ständen bekannt. Trage einen weiteren ein oder wähle einen längeren Zeitraum.',
      },
      tooManyReadings: {
        title: 'Zu viele Stände für die Liste',
        message:
          'Dieser Zeitraum hat {{readingCount}} Stände, ein PDF listet höchstens {{limit}} auf. Lass die Liste weg, wähle einen kürzeren Zeitraum oder exportiere sie als CSV.',
      },
    },
  },
});
