import { defineMessages } from '../define-messages';

export const unusualUse = defineMessages({
  en: {
    title: '{{name}}: unusually high use',
    comparison: '{{amount}} instead of the expected {{expectedAmount}} ({{range}}).',
    annualCost: 'If this goes on, it will cost about {{cost}} more a year.',
    annualAmount: 'If this goes on, that is about {{amount}} more a year.',
    leakHint:
      'Look for a leak: turn off every tap and see whether the meter still moves. A running toilet is a common cause.',
    dismiss: 'Dismiss',
    dismissFor: 'Dismiss unusual use: {{name}}',
  },
  de: {
    title: '{{name}}: ungewöhnlich hoher Verbrauch',
    comparison: '{{amount}} statt der erwarteten {{expectedAmount}} ({{range}}).',
    annualCost: 'Bleibt es dabei, kostet das etwa {{cost}} mehr im Jahr.',
    annualAmount: 'Bleibt es dabei, sind das etwa {{amount}} mehr im Jahr.',
    leakHint:
      'Suche nach einem Leck: Dreh alle Hähne zu und sieh nach, ob der Zähler weiterläuft. Oft ist es ein undichter Spülkasten.',
    dismiss: 'Ausblenden',
    dismissFor: 'Hinweis ausblenden: {{name}}',
  },
});
