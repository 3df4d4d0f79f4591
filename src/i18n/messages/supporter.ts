import { defineMessages } from '../define-messages';

export const supporter = defineMessages({
  en: {
    title: 'Support the app',
    settingsSection: 'Supporters',
    settingsHint: 'Optional. Every feature is free.',
    introTitle: 'No ads, no tracking, nothing locked',
    intro:
      'Every feature is free. If the app is useful to you, a monthly contribution helps to pay for its development and its servers. It unlocks nothing.',
    thanks: 'Thank you for your support',
    tierName: 'Supporter {{tier}}',
    state: {
      freeOffer: 'Your free month ends on {{date}}. It does not renew.',
      renewing: 'Renews on {{date}}.',
      ending: 'Cancelled. Ends on {{date}}.',
      pastDue: 'The last payment did not go through.',
    },
    manage: {
      renewing: 'Change or cancel',
      ending: 'Resume or change',
      pastDue: 'Update payment or cancel',
    },
    freeOfferTitle: 'One month of XXS, free',
    freeOffer: 'Once for each household. It needs no payment details and ends by itself.',
    claimFreeOffer: 'Start the free month',
    tiers: 'Monthly tiers',
    monthlyPrice: '{{price}} a month',
    currentTier: 'Your tier',
    terms:
      'A subscription renews each month until you cancel it, which you can do here at any time. You pay at Stripe, which never sees your readings.',
    paidTiersUnavailable: 'Paid tiers are not available at the moment.',
    storeUnavailable: 'Store unavailable',
    storeUnreachable: 'Check your connection and try again. The rest of the app works as usual.',
    storeNotSetUp: 'This version of the app has no store. Every feature is free anyway.',
    codeReplaced: 'Your household has a new recovery code. Enter it in Settings, then try again.',
    paymentFailed: 'Payment failed',
    alreadySubscribed: 'Your household already has a subscription, so no second one was started.',
    freeOfferUsed: 'Your household has already had its free month.',
    loading: 'Loading the store',
    transfer: {
      checking: 'Getting ready',
      title: 'Take the subscription along?',
      message:
        'Your current household has a supporter subscription. If you pay for it, take it along, so that you can still change or cancel it. If someone else pays, leave it with them.',
      takeAlong: 'Take it along',
      leaveBehind: 'Leave it there',
    },
  },
  de: {
    title: 'App unterstützen',
    settingsSection: 'Unterstützen',
    settingsHint: 'Freiwillig. Alle Funktionen sind kostenlos.',
    introTitle: 'Keine Werbung, kein Tracking, nichts gesperrt',
    intro:
      'Alle Funktionen sind kostenlos. Wenn dir die App hilft, kannst du ihre Entwicklung und ihre Server mit einem monatlichen Beitrag unterstützen. Er schaltet nichts frei.',
    thanks: 'Danke für deine Unterstützung',
    tierName: 'Unterstützer {{tier}}',
    state: {
      freeOffer: 'Dein Gratismonat endet am {{date}}. Er verlängert sich nicht.',
      renewing: 'Verlängert sich am {{date}}.',
      ending: 'Gekündigt. Endet am {{date}}.',
      pastDue: 'Die letzte Zahlung hat nicht geklappt.',
    },
    manage: {
      renewing: 'Ändern oder kündigen',
      ending: 'Fortsetzen oder ändern',
      pastDue: 'Zahlungsart ändern oder kündigen',
    },
    freeOfferTitle: 'Ein Monat XXS gratis',
    freeOffer: 'Einmal pro Haushalt. Er braucht keine Zahlungsdaten und endet von selbst.',
    claimFreeOffer: 'Gratismonat starten',
    tiers: 'Monatliche Stufen',
    monthlyPrice: '{{price}} im Monat',
    currentTier: 'Deine Stufe',
    terms:
      'Ein Abo verlängert sich monatlich, bis du es kündigst. Das geht jederzeit hier. Du zahlst bei Stripe; deine Zählerstände sieht Stripe nie.',
    paidTiersUnavailable: 'Kostenpflichtige Stufen sind zurzeit nicht verfügbar.',
    storeUnavailable: 'Store nicht verfügbar',
    storeUnreachable:
      'Prüfe deine Verbindung und versuche es erneut. Der Rest der App funktioniert wie gewohnt.',
    storeNotSetUp:
      'Diese Version der App hat keinen Store. Alle Funktionen sind ohnehin kostenlos.',
    codeReplaced:
      'Dein Haushalt hat einen neuen Wiederherstellungscode. Gib ihn in den Einstellungen ein und versuche es dann erneut.',
    paymentFailed: 'Zahlung fehlgeschlagen',
    alreadySubscribed: 'Dein Haushalt hat schon ein Abo, deshalb wurde kein zweites gestartet.',
    freeOfferUsed: 'Dein Haushalt hatte seinen Gratismonat schon.',
    loading: 'Store wird geladen',
    transfer: {
      checking: 'Wird vorbereitet',
      title: 'Abo mitnehmen?',
      message:
        'Dein bisheriger Haushalt hat ein Unterstützer-Abo. Wenn du es bezahlst, nimm es mit, damit du es weiter ändern oder kündigen kannst. Zahlt jemand anderes, lass es dort.',
      takeAlong: 'Mitnehmen',
      leaveBehind: 'Dort lassen',
    },
  },
});
