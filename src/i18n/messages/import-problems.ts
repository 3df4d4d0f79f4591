import { defineMessages } from '../define-messages';

export const importProblems = defineMessages({
  en: {
    refused: 'This file cannot be imported',
    refusals: {
      emptyFile: 'The file is empty. Export or save it again.',
      fileTooLarge:
        'The file is larger than {{maxMegabytes}} MB. Split it, for example by year, and import the parts one by one.',
      unpackedTooLarge:
        'Unpacked, the workbook is larger than {{maxUnpackedMegabytes}} MB. Save the sheet with your readings as CSV and import that.',
      tooManyRows:
        'The file has more than {{maxRows}} rows. Split it, for example by year, and import the parts one by one.',
      tooManyColumns:
        'The file has more than {{maxColumns}} columns. Delete those you don’t need and try again.',
      tooManySeries:
        'That would make more than {{maxSeries}} meters. Keep only the columns and meters that you need.',
      unnamedColumns:
        'The file has many columns of numbers without names. Add a header row with the time of day or the meter’s name for each.',
      ambiguousComma:
        'In row {{rowNumber}}, a comma between digits can belong to one number or separate two. For one number, save the file with semicolons. For two, add a header row.',
      ambiguousSpace:
        'A value such as “12 345” can be one number or two. For one number, remove the space. For two, separate the columns with semicolons.',
      missingYear: 'The dates have no year. Add it in the file and try again.',
      notATable:
        'The file is not a table. Choose a CSV, text, Excel or ODS file, or open it in a spreadsheet and save it as CSV.',
      unreadableWorkbook:
        'The file is damaged, protected by a password, or an archive. Unpack it, or open it in a spreadsheet and save it as CSV.',
      unclosedQuote:
        'A quotation mark in row {{rowNumber}} is not closed properly. Remove it and try again.',
      noReadings:
        'No rows with both a date and a number were found. Each reading needs a date with its year, as in the sample CSV.',
    },
    readFailure:
      'The file could not be read ({{cause}}). Save a copy on this device and try again.',
    shareFailure: 'The file could not be saved ({{cause}}).',
    noSeries:
      'No readings were recognised. Under “$t(import.format.title)”, choose which column holds the date and which the value.',
    questions: {
      dateOrder: 'Which date is “{{text}}”?',
      yearOrDay: 'Is “{{text}}” a month or a day?',
      decimalMark: 'Which number is “{{text}}” in “{{name}}”?',
      seriesKind: 'What are the values in “{{name}}”?',
    },
    questionHint:
      'The file can be read in more than one way. Your answer applies to the whole column.',
    dayWithoutYear: 'A day without its year',
    withDecimals: '{{value}} (decimals)',
    withThousands: '{{value}} (thousands)',
    runsBackwards: 'This meter also runs backwards',
    runsBackwardsHint:
      'Its values often fall, as with solar panels. Each fall counts as negative use.',
    findings: {
      exchange: {
        title: 'Meter exchanged by {{date}}?',
        message: 'The counter drops from {{previous}} to {{next}}.',
      },
      rollover: {
        title: 'Counter rolled over by {{date}}?',
        message: 'After {{previous}} it starts again at {{next}}.',
      },
      tooLow: {
        title: 'Doubtful value on {{date}}',
        message: '{{next}} is lower than the {{previous}} before it.',
      },
      tooHigh: {
        title: 'Doubtful value on {{date}}',
        message: '{{previous}} is higher than the {{next}} after it.',
      },
      levelOutlier: {
        title: 'Doubtful level on {{date}}',
        message: '{{next}} fits neither the {{previous}} before it nor the level after it.',
      },
      unusuallyHigh: {
        title: 'Unusually high value on {{date}}',
        message: 'From {{previous}} to {{next}} is far more than usual.',
      },
    },
    resolutions: {
      exchange: 'Save as exchange',
      rollover: 'Save as rollover',
      backwards: 'Count as negative use',
      keep: 'Keep the value',
      skip: 'Skip what doesn’t fit',
    },
    skipReasons: {
      badDate: { title: 'Bad date', message: 'The date is missing, unreadable or doesn’t exist.' },
      badValue: { title: 'Bad value', message: 'The value is not a number, or is too large.' },
      noValue: { title: 'No value', message: 'The row has a date but no value.' },
      noOdometer: { title: 'No odometer', message: 'A fill-up needs the odometer’s value.' },
      splitNumber: {
        title: 'Number split by a comma',
        message: 'The comma also separates the columns. Save the file with semicolons.',
      },
      future: { title: 'In the future', message: 'A reading cannot be later than now.' },
      duplicate: { title: 'Duplicate', message: 'The same time and value is already there.' },
      conflict: {
        title: 'Conflict',
        message: 'Another value is already there for that minute, and stays.',
      },
      overlap: {
        title: 'Overlapping period',
        message: 'Another entry already covers part of that time.',
      },
      doubtful: {
        title: 'Doubtful value',
        message: 'The value doesn’t fit the readings before and after it.',
      },
    },
  },
  de: {
    refused: 'Diese Datei lässt sich nicht importieren',
    refusals: {
      emptyFile: 'Die Datei ist leer. Exportiere oder speichere sie noch einmal.',
      fileTooLarge:
        'Die Datei ist größer als {{maxMegabytes}} MB. Teile sie auf, etwa nach Jahren, und importiere die Teile nacheinander.',
      unpackedTooLarge:
        'Entpackt ist die Arbeitsmappe größer als {{maxUnpackedMegabytes}} MB. Speichere das Blatt mit den Zählerständen als CSV und importiere diese Datei.',
      tooManyRows:
        'Die Datei hat mehr als {{maxRows}} Zeilen. Teile sie auf, etwa nach Jahren, und importiere die Teile nacheinander.',
      tooManyColumns:
        'Die Datei hat mehr als {{maxColumns}} Spalten. Lösche die überflüssigen und versuche es erneut.',
      tooManySeries:
        'Das ergäbe mehr als {{maxSeries}} Zähler. Behalte nur die Spalten und Zähler, die du brauchst.',
      unnamedColumns:
        'Die Datei hat viele Zahlenspalten ohne Namen. Ergänze eine Kopfzeile, die für jede Spalte die Uhrzeit oder den Zähler nennt.',
      ambiguousComma:
        'In Zeile {{rowNumber}} kann ein Komma zu einer Zahl gehören oder zwei Zahlen trennen. Ist es eine Zahl, speichere die Datei mit Semikolons. Sind es zwei, ergänze eine Kopfzeile.',
      ambiguousSpace:
        'Bei Werten wie „12 345“ ist unklar, ob es eine Zahl ist oder zwei. Ist es eine, entferne das Leerzeichen. Sind es zwei, trenne die Spalten mit Semikolons.',
      missingYear:
        'Beim Datum fehlt das Jahr. Ergänze es in der Datei und versuche es noch einmal.',
      notATable:
        'Die Datei ist keine Tabelle. Wähle eine CSV-, Text-, Excel- oder ODS-Datei, oder speichere sie in einer Tabellenkalkulation als CSV.',
      unreadableWorkbook:
        'Die Datei ist beschädigt, mit einem Passwort geschützt oder ein Archiv. Entpacke sie, oder speichere sie in einer Tabellenkalkulation als CSV.',
      unclosedQuote:
        'Ein Anführungszeichen in Zeile {{rowNumber}} wird nicht richtig geschlossen. Entferne es und versuche es erneut.',
      noReadings:
        'Keine Zeile enthält ein Datum und eine Zahl. Jeder Wert braucht ein Datum mit Jahr, wie in der Beispiel-CSV.',
    },
    readFailure:
      'Die Datei ließ sich nicht lesen ({{cause}}). Speichere eine Kopie auf diesem Gerät und versuche es erneut.',
    shareFailure: 'Die Datei ließ sich nicht speichern ({{cause}}).',
    noSeries:
      'Es wurden keine Werte erkannt. Wähle unter „$t(import.format.title)“, wo das Datum und wo der Wert steht.',
    questions: {
      dateOrder: 'Welches Datum ist „{{text}}“?',
      yearOrDay: 'Ist „{{text}}“ ein Monat oder ein Tag?',
      decimalMark: 'Welche Zahl ist „{{text}}“ in „{{name}}“?',
      seriesKind: 'Was sind die Werte in „{{name}}“?',
    },
    questionHint:
      'Die Datei lässt sich verschieden lesen. Deine Antwort gilt für die ganze Spalte.',
    dayWithoutYear: 'Ein Tag ohne Jahr',
    withDecimals: '{{value}} (Kommazahl)',
    withThousands: '{{value}} (Tausender)',
    runsBackwards: 'Dieser Zähler läuft auch rückwärts',
    runsBackwardsHint:
      'Seine Werte sinken oft, wie bei einer Solaranlage. Das zählt als negativer Verbrauch.',
    findings: {
      exchange: {
        title: 'Zählerwechsel zum {{date}}?',
        message: 'Der Stand fällt von {{previous}} auf {{next}}.',
      },
      rollover: {
        title: 'Zählerüberlauf zum {{date}}?',
        message: 'Nach {{previous}} geht es bei {{next}} weiter.',
      },
      tooLow: {
        title: 'Zweifelhafter Wert am {{date}}',
        message: '{{next}} ist weniger als die {{previous}} davor.',
      },
      tooHigh: {
        title: 'Zweifelhafter Wert am {{date}}',
        message: '{{previous}} ist mehr als die {{next}} danach.',
      },
      levelOutlier: {
        title: 'Zweifelhafter Füllstand am {{date}}',
        message: '{{next}} passt weder zu {{previous}} davor noch zum Füllstand danach.',
      },
      unusuallyHigh: {
        title: 'Ungewöhnlich hoher Wert am {{date}}',
        message: 'Von {{previous}} auf {{next}} ist weit mehr als üblich.',
      },
    },
    resolutions: {
      exchange: 'Als Wechsel speichern',
      rollover: 'Als Überlauf speichern',
      backwards: 'Als Rücklauf zählen',
      keep: 'Wert behalten',
      skip: 'Unpassendes überspringen',
    },
    skipReasons: {
      badDate: {
        title: 'Ungültiges Datum',
        message: 'Das Datum fehlt, ist unlesbar oder existiert nicht.',
      },
      badValue: { title: 'Ungültiger Wert', message: 'Der Wert ist keine Zahl oder zu groß.' },
      noValue: { title: 'Kein Wert', message: 'Die Zeile hat ein Datum, aber keinen Wert.' },
      noOdometer: { title: 'Kein Tachostand', message: 'Ein Tankvorgang braucht den Tachostand.' },
      splitNumber: {
        title: 'Zahl am Komma zerteilt',
        message: 'Das Komma trennt auch die Spalten. Speichere die Datei mit Semikolons.',
      },
      future: {
        title: 'In der Zukunft',
        message: 'Ein Stand darf nicht in der Zukunft liegen.',
      },
      duplicate: { title: 'Doppelt', message: 'Diesen Wert gibt es zu dieser Zeit schon.' },
      conflict: {
        title: 'Widerspruch',
        message: 'Für diese Minute gibt es schon einen anderen Wert. Er bleibt.',
      },
      overlap: {
        title: 'Überschneidung',
        message: 'Ein anderer Eintrag deckt schon einen Teil dieser Zeit ab.',
      },
      doubtful: {
        title: 'Zweifelhafter Wert',
        message: 'Der Wert passt nicht zu den Ständen davor und danach.',
      },
    },
  },
});
