import { defineMessages } from '../define-messages';

export const moving = defineMessages({
  en: {
    title: 'Moving house',
    settingsHint: 'A handover record for both sides to sign',
    introduction: 'Get a record of the readings on the handover day, for both sides to sign.',
    empty: 'A handover record lists your meters with their serial numbers and readings.',
    group: 'Group',
    withoutGroup: 'Meters without a group',
    blankHint: 'Whatever you leave empty, you can fill in by hand.',
    more: 'Names and remarks',
    readingsOn: 'Readings on {{date}}',
    notRead: 'Not read',
    missingHint: 'Choose a meter to enter its reading. Otherwise the PDF leaves a line to fill in.',
    futureHint: 'That day is still to come, so the PDF leaves lines to fill in by hand.',
    submit: 'Create handover PDF',
    afterwards: 'After moving out',
    offer: 'Are you moving out?',
    decline: 'Change nothing',
    endOnly: 'Only end contracts',
    actions: { endAndArchive: 'End and archive', end: 'End contracts', archive: 'Archive meters' },
    actionHints: {
      endAndArchive: 'End the contracts and archive the meters',
      end: 'End the contracts on the handover day',
      archive: 'Archive the meters',
    },
    effects: {
      ended:
        'These contracts will end here on {{date}}: {{names}}. You still need to give your suppliers notice.',
      later: 'These contracts begin after that day and stay as they are: {{names}}.',
      archived: 'These meters will be archived, and keep their readings: {{names}}.',
      unread: 'Still without a reading for that day: {{names}}.',
    },
    results: {
      endAndArchive: 'Contracts ended, meters archived',
      end: 'Contracts ended',
      archive: 'Meters archived',
    },
  },
  de: {
    title: 'Umzug',
    settingsHint: 'Ein Übergabeprotokoll zum Unterschreiben',
    introduction:
      'Erstelle ein Protokoll der Zählerstände am Tag der Übergabe, das beide Seiten unterschreiben.',
    empty: 'Ein Übergabeprotokoll listet deine Zähler mit Nummern und Ständen auf.',
    group: 'Gruppe',
    withoutGroup: 'Zähler ohne Gruppe',
    blankHint: 'Was du leer lässt, kannst du von Hand eintragen.',
    more: 'Namen und Bemerkungen',
    readingsOn: 'Stände am {{date}}',
    notRead: 'Nicht abgelesen',
    missingHint:
      'Wähle einen Zähler, um seinen Stand einzutragen. Sonst bleibt im PDF eine Linie zum Ausfüllen.',
    futureHint: 'Der Tag liegt in der Zukunft, deshalb bleiben im PDF Linien zum Ausfüllen.',
    submit: 'Protokoll erstellen',
    afterwards: 'Nach dem Auszug',
    offer: 'Ziehst du aus?',
    decline: 'Nichts ändern',
    endOnly: 'Nur Verträge beenden',
    actions: {
      endAndArchive: 'Beenden und archivieren',
      end: 'Verträge beenden',
      archive: 'Zähler archivieren',
    },
    actionHints: {
      endAndArchive: 'Verträge beenden und Zähler archivieren',
      end: 'Verträge zum Tag der Übergabe beenden',
      archive: 'Zähler archivieren',
    },
    effects: {
      ended:
        'Diese Verträge enden hier am {{date}}: {{names}}. Bei deinen Versorgern musst du selbst kündigen.',
      later: 'Diese Verträge beginnen erst danach und bleiben, wie sie sind: {{names}}.',
      archived: 'Diese Zähler werden archiviert und behalten ihre Stände: {{names}}.',
      unread: 'Noch ohne Stand für diesen Tag: {{names}}.',
    },
    results: {
      endAndArchive: 'Verträge beendet, Zähler archiviert',
      end: 'Verträge beendet',
      archive: 'Zähler archiviert',
    },
  },
});

/** The texts of the handover PDF. */
export const handover = defineMessages({
  en: {
    title: 'Handover record',
    subtitle: 'Meter readings at the change of occupancy',
    address: 'Address',
    date: 'Handover day',
    outgoingName: 'Handed over by',
    incomingName: 'Taken over by',
    serial: 'Serial number',
    readAt: 'Read on',
    dateAndTime: 'Date, time',
    readingNote:
      'Printed readings were recorded for the handover day. None is calculated or estimated.',
    remarks: 'Remarks',
    declaration:
      'With their signatures, both parties confirm the serial numbers and readings in this record for {{date}}.',
    signature: 'Place, date, signature',
  },
  de: {
    title: 'Übergabeprotokoll',
    subtitle: 'Zählerstände bei Ein- oder Auszug',
    address: 'Anschrift',
    date: 'Tag der Übergabe',
    outgoingName: 'Übergeben von',
    incomingName: 'Übernommen von',
    serial: 'Zählernummer',
    readAt: 'Abgelesen am',
    dateAndTime: 'Datum, Uhrzeit',
    readingNote:
      'Gedruckte Stände wurden für den Tag der Übergabe erfasst. Keiner ist berechnet oder geschätzt.',
    remarks: 'Bemerkungen',
    declaration:
      'Beide Seiten bestätigen mit ihrer Unterschrift die Zählernummern und Zählerstände dieses Protokolls zum {{date}}.',
    signature: 'Ort, Datum, Unterschrift',
  },
});
