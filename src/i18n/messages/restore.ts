import { defineMessages } from '../define-messages';

export const restore = defineMessages({
  en: {
    title: 'Restore',
    hint: 'From this device, the cloud or a file',
    fromElsewhere: 'From another device',
    enterCode: 'Enter a recovery code',
    enterCodeHint: 'Brings back your data from the cloud',
    chooseFile: 'Choose a backup file',
    chooseFileHint: 'A file that you saved from this app',
    noLocalBackups: 'There are no backups on this device yet.',
    noCloudBackups: 'There are no cloud backups for this device’s recovery code yet.',
    loading: 'Looking for backups…',
    kind: { automatic: 'Automatic', manual: 'Manual', safety: 'Safety copy' },
    meterCount_one: '1 meter',
    meterCount_other: '{{number}} meters',
    readingCount_one: '1 reading',
    readingCount_other: '{{number}} readings',
    saveAsFile: 'Save as a file',
    deleteTitle: 'Delete this backup?',
    deleteMessage: 'The backup from {{date}} ({{contents}}) is deleted from this device for good.',
    notDeleted: 'Not deleted',
    checking: 'Checking the backup…',
    confirmTitle: 'Restore this backup?',
    backupContents: 'The backup from {{date}} holds {{contents}}.',
    replacesData:
      'It replaces all data on this device ({{contents}}). A safety copy is made first.',
    reachesOtherDevices:
      'Any devices that sync with this one change too: what was added after this backup is removed there as well.',
    adoptsCode: 'This device then uses the recovery code that you entered.',
    confirm: 'Restore backup',
    restoring: 'Restoring…',
    done: 'Backup restored',
    failed: 'Not restored',
    problem: {
      foreign:
        'This is not a backup from this app. Choose a file named like backup-20270131-1830.json. To bring in a CSV file or a spreadsheet, use Import.',
      damaged:
        'This backup is incomplete or has been altered. Your data is unchanged. Try another backup.',
      tooLarge: 'This file is larger than {{megabytes}} MB, which is too large for a backup.',
      missing: 'This backup no longer exists. Choose another one.',
      newer:
        'This backup comes from a newer version of the app (schemaVersion {{version}}; this app reads up to {{supportedVersion}}). Update the app, then try again.',
    },
  },
  de: {
    title: 'Wiederherstellen',
    hint: 'Von diesem Gerät, aus der Cloud oder aus einer Datei',
    fromElsewhere: 'Von einem anderen Gerät',
    enterCode: 'Code eingeben',
    enterCodeHint: 'Dein Wiederherstellungscode holt deine Daten aus der Cloud zurück',
    chooseFile: 'Backup-Datei wählen',
    chooseFileHint: 'Eine Datei, die du aus dieser App gespeichert hast',
    noLocalBackups: 'Auf diesem Gerät gibt es noch keine Backups.',
    noCloudBackups: 'Zum Wiederherstellungscode dieses Geräts gibt es noch keine Cloud-Backups.',
    loading: 'Backups werden gesucht …',
    kind: { automatic: 'Automatisch', manual: 'Manuell', safety: 'Sicherheitskopie' },
    meterCount_one: '1 Zähler',
    meterCount_other: '{{number}} Zähler',
    readingCount_one: '1 Zählerstand',
    readingCount_other: '{{number}} Zählerstände',
    saveAsFile: 'Als Datei speichern',
    deleteTitle: 'Dieses Backup löschen?',
    deleteMessage:
      'Das Backup vom {{date}} ({{contents}}) wird endgültig von diesem Gerät gelöscht.',
    notDeleted: 'Nicht gelöscht',
    checking: 'Backup wird geprüft …',
    confirmTitle: 'Dieses Backup wiederherstellen?',
    backupContents: 'Das Backup vom {{date}} enthält {{contents}}.',
    replacesData:
      'Es ersetzt alle Daten auf diesem Gerät ({{contents}}). Vorher wird eine Sicherheitskopie angelegt.',
    reachesOtherDevices:
      'Das gilt auch für alle Geräte, die mit diesem synchronisiert werden: Was nach dem Backup dazukam, wird auch dort entfernt.',
    adoptsCode: 'Dieses Gerät nutzt danach den eingegebenen Wiederherstellungscode.',
    confirm: 'Backup wiederherstellen',
    restoring: 'Wird wiederhergestellt …',
    done: 'Backup wiederhergestellt',
    failed: 'Nicht wiederhergestellt',
    problem: {
      foreign:
        'Das ist kein Backup dieser App. Wähle eine Datei mit einem Namen wie backup-20270131-1830.json. CSV-Dateien und Tabellen übernimmst du mit dem Import.',
      damaged:
        'Dieses Backup ist unvollständig oder wurde verändert. Deine Daten bleiben, wie sie sind. Versuche ein anderes Backup.',
      tooLarge: 'Diese Datei ist größer als {{megabytes}} MB und damit zu groß für ein Backup.',
      missing: 'Dieses Backup gibt es nicht mehr. Wähle ein anderes.',
      newer:
        'Dieses Backup stammt von einer neueren Version der App (schemaVersion {{version}}; diese App liest bis {{supportedVersion}}). Aktualisiere die App und versuche es dann erneut.',
    },
  },
});
