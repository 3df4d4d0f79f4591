import { defineMessages } from '../define-messages';
import { styleNames } from './style-names';

export const styling = defineMessages({
  en: {
    ...styleNames.en,
    settingsSection: 'Appearance',
    title: 'Colours and icons',
    settingsHint: 'Choose, import or export your meters’ styles',
    color: 'Colour',
    icon: 'Icon',
    preview: { light: 'Light', dark: 'Dark' },
    custom: {
      title: 'Your own colour',
      code: 'Hex code',
      hint: 'The app lightens or darkens a colour where it would be hard to see.',
      invalid: 'Enter a code of six characters from 0–9 and A–F, such as #1C7ED6.',
      apply: 'Use this colour',
    },
    empty: {
      title: 'No meters to style yet',
      message: 'Add a meter first. Then you can choose its colour and icon here, or import them.',
    },
    file: {
      section: 'Style file',
      name: 'meter-styles.csv',
      import: 'Import styles',
      importHint: 'Matched by meter name, with a preview first',
      export: 'Export styles',
      exportHint: 'A small CSV file with no readings',
      refusals: {
        tooLarge:
          'A style file can have at most {{maxRows}} rows and {{maxMegabytes}} MB. Check that you chose the right file.',
        noStyles:
          'No styles were found. The file needs the columns Meter, Colour and Icon, and a row for each meter. “Export styles” gives you a template.',
      },
    },
    plan: {
      summary_zero: 'This file changes nothing',
      summary_one: '1 meter gets a new look',
      summary_other: '{{count}} meters get a new look',
      change: '{{name}}: {{before}} becomes {{after}}',
      skipped_one: '1 row is left out',
      skipped_other: '{{count}} rows are left out',
      row: 'Row {{rowNumber}}',
      namedRow: 'Row {{rowNumber}}: {{name}}',
      apply: 'Apply styles',
      applied_one: '1 meter restyled',
      applied_other: '{{count}} meters restyled',
      reasons: {
        missingName: 'The meter’s name is missing.',
        unknownMeter: 'You have no meter with this name.',
        ambiguousMeter:
          'Several meters have this name. Add the group in a column “Group”, or rename one.',
        missingStyle: 'It has neither a colour nor an icon.',
        invalidColor: '“{{color}}” is not a colour that the app knows. Use a code such as #1C7ED6.',
        unknownIcon: 'The app has no icon called “{{icon}}”.',
        duplicate: 'An earlier row already sets this meter’s style.',
        unchanged: 'The meter already looks like this.',
      },
    },
  },
  de: {
    ...styleNames.de,
    settingsSection: 'Aussehen',
    title: 'Farben und Symbole',
    settingsHint: 'Stile deiner Zähler wählen, importieren oder exportieren',
    color: 'Farbe',
    icon: 'Symbol',
    preview: { light: 'Hell', dark: 'Dunkel' },
    custom: {
      title: 'Eigene Farbe',
      code: 'Hex-Code',
      hint: 'Wo eine Farbe schlecht zu sehen wäre, macht die App sie heller oder dunkler.',
      invalid: 'Gib einen Code aus sechs Zeichen von 0–9 und A–F ein, etwa #1C7ED6.',
      apply: 'Farbe übernehmen',
    },
    empty: {
      title: 'Noch keine Zähler',
      message:
        'Lege zuerst einen Zähler an. Dann kannst du hier Farbe und Symbol wählen oder importieren.',
    },
    file: {
      section: 'Stildatei',
      name: 'Zaehlerstile.csv',
      import: 'Stile importieren',
      importHint: 'Nach Zählername zugeordnet, mit Vorschau',
      export: 'Stile exportieren',
      exportHint: 'Eine kleine CSV-Datei ohne Zählerstände',
      refusals: {
        tooLarge:
          'Eine Stildatei darf höchstens {{maxRows}} Zeilen und {{maxMegabytes}} MB haben. Prüfe, ob du die richtige Datei gewählt hast.',
        noStyles:
          'Es wurden keine Stile gefunden. Die Datei braucht die Spalten Zähler, Farbe und Symbol und eine Zeile je Zähler. Mit „Stile exportieren“ bekommst du eine Vorlage.',
      },
    },
    plan: {
      summary_zero: 'Diese Datei ändert nichts',
      summary_one: '1 Zähler bekommt ein neues Aussehen',
      summary_other: '{{count}} Zähler bekommen ein neues Aussehen',
      change: '{{name}}: Aus {{before}} wird {{after}}',
      skipped_one: '1 Zeile wird übersprungen',
      skipped_other: '{{count}} Zeilen werden übersprungen',
      row: 'Zeile {{rowNumber}}',
      namedRow: 'Zeile {{rowNumber}}: {{name}}',
      apply: 'Stile übernehmen',
      applied_one: '1 Zähler umgestaltet',
      applied_other: '{{count}} Zähler umgestaltet',
      reasons: {
        missingName: 'Der Name des Zählers fehlt.',
        unknownMeter: 'Du hast keinen Zähler mit diesem Namen.',
        ambiguousMeter:
          'Mehrere Zähler heißen so. Ergänze die Gruppe in einer Spalte „Gruppe“ oder benenne einen um.',
        missingStyle: 'Sie enthält weder Farbe noch Symbol.',
        invalidColor: 'Die Farbe „{{color}}“ kennt die App nicht. Verwende einen Code wie #1C7ED6.',
        unknownIcon: 'Die App hat kein Symbol namens „{{icon}}“.',
        duplicate: 'Eine frühere Zeile legt den Stil dieses Zählers schon fest.',
        unchanged: 'Der Zähler sieht schon so aus.',
      },
    },
  },
});
