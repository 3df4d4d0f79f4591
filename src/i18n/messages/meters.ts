import { defineMessages } from '../define-messages';

export const meters = defineMessages({
  en: {
    title: 'Meters',
    addReadingFor: 'Add reading for {{name}}',
    noReadings: 'No readings',
    noSourceReadings: 'No readings on its sources yet',
    lastRead: 'Read {{age}}',
    knownUntil: 'Up to {{date}}',
    serial: 'No. {{serial}}',
    mismatchedEntries:
      'Some entries don’t count correctly, because this meter’s tariffs or way of recording differed between your devices. Edit the meter to change it back, or delete those entries and enter them again.',
    fallingCounter:
      'The counter falls on {{date}}, so that time counts as no data. Correct the reading, or record a meter exchange.',
    empty: {
      title: 'Know what your home uses',
      message:
        'Note your electricity, gas, water or heat now and then, and see what you use and what it costs.',
      addFirst: 'Add your first meter',
    },
    trend: {
      up: '{{percent}} more',
      down: '{{percent}} less',
      level: 'About the same',
      thanBefore: 'than in the 30 days before',
      asBefore: 'as in the 30 days before',
      unavailable: 'The trend appears once readings span 60 days.',
    },
    arrange: {
      title: 'Groups and order',
      hint: 'Drag a meter under a group’s name to put it in that group. A group takes its meters along.',
    },
    group: {
      none: 'No group',
      new: 'New group',
      rename: 'Rename group',
      delete: 'Delete group',
      deleteMessage: 'Its meters and their readings are kept.',
    },
    archive: {
      action: 'Archive',
      description: 'Hides the meter and keeps its readings',
      section: 'Archived ({{meterCount}})',
      notice: 'This meter is archived. Its readings are kept.',
      restore: 'Bring back',
      empty: {
        title: 'All your meters are archived',
        message: 'Add a new meter, or open an archived one below to bring it back.',
      },
    },
    deletion: {
      action: 'Delete meter',
      title: 'Delete “{{name}}”?',
      message_zero: 'Its contracts and reminders are deleted with it.',
      message_one:
        'Its one reading is deleted with it, and so are its exchanges, contracts and reminders. Archiving hides the meter and keeps them all.',
      message_other:
        'Its {{count, number}} readings are deleted with it, and so are its exchanges, contracts and reminders. Archiving hides the meter and keeps them all.',
      archiveInstead: 'Archive instead',
      blockedTitle: '“{{name}}” is still in use',
      blockedMessage: 'It is a source of: {{names}}. Take it out there before you delete it.',
    },
  },
  de: {
    title: 'Zähler',
    addReadingFor: 'Stand für {{name}} eintragen',
    noReadings: 'Keine Zählerstände',
    noSourceReadings: 'Den Quellen fehlen Stände',
    lastRead: 'Abgelesen {{age}}',
    knownUntil: 'Bis {{date}}',
    serial: 'Nr. {{serial}}',
    mismatchedEntries:
      'Einige Einträge zählen nicht richtig, weil Tarife oder Erfassungsart dieses Zählers auf deinen Geräten verschieden eingestellt waren. Stelle den Zähler wieder um, oder lösche diese Einträge und trage sie neu ein.',
    fallingCounter:
      'Am {{date}} sinkt der Zählerstand, deshalb fehlen für diese Zeit die Daten. Korrigiere den Stand oder trage einen Zählerwechsel ein.',
    empty: {
      title: 'Wissen, was dein Zuhause verbraucht',
      message:
        'Notiere ab und zu Strom, Gas, Wasser oder Wärme und sieh, was du verbrauchst und was es kostet.',
      addFirst: 'Ersten Zähler anlegen',
    },
    trend: {
      up: '{{percent}} mehr',
      down: '{{percent}} weniger',
      level: 'Etwa gleich viel',
      thanBefore: 'als in den 30 Tagen davor',
      asBefore: 'wie in den 30 Tagen davor',
      unavailable: 'Der Trend erscheint, sobald die Stände 60 Tage umfassen.',
    },
    arrange: {
      title: 'Gruppen und Reihenfolge',
      hint: 'Ziehe einen Zähler unter den Namen einer Gruppe, um ihn dort einzuordnen. Eine Gruppe nimmt ihre Zähler mit.',
    },
    group: {
      none: 'Keine Gruppe',
      new: 'Neue Gruppe',
      rename: 'Gruppe umbenennen',
      delete: 'Gruppe löschen',
      deleteMessage: 'Ihre Zähler und deren Stände bleiben erhalten.',
    },
    archive: {
      action: 'Archivieren',
      description: 'Blendet den Zähler aus und behält seine Stände',
      section: 'Archiviert ({{meterCount}})',
      notice: 'Dieser Zähler ist archiviert. Seine Stände bleiben erhalten.',
      restore: 'Zurückholen',
      empty: {
        title: 'Alle Zähler sind archiviert',
        message:
          'Lege einen neuen Zähler an, oder öffne unten einen archivierten und hole ihn zurück.',
      },
    },
    deletion: {
      action: 'Zähler löschen',
      title: '„{{name}}“ löschen?',
      message_zero: 'Seine Verträge und Erinnerungen werden mitgelöscht.',
      message_one:
        'Sein Zählerstand wird mitgelöscht, ebenso Zählerwechsel, Verträge und Erinnerungen. Archivieren blendet den Zähler aus und behält alles.',
      message_other:
        'Seine {{count, number}} Zählerstände werden mitgelöscht, ebenso Zählerwechsel, Verträge und Erinnerungen. Archivieren blendet den Zähler aus und behält alles.',
      archiveInstead: 'Lieber archivieren',
      blockedTitle: '„{{name}}“ wird noch gebraucht',
      blockedMessage: 'Er ist eine Quelle von: {{names}}. Entferne ihn dort, bevor du ihn löschst.',
    },
  },
});
