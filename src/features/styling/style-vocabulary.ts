import { PALETTE } from '../../domain/styling/palette';
import { normalizeName, type StyleVocabulary } from '../../domain/styling/plan-style-import';
import { styleNames } from '../../i18n/messages/style-names';

/** Accepts each color and icon by its key and by its label in any of the app's languages. */
export function createStyleVocabulary(): StyleVocabulary {
  const colorsByName = new Map<string, string>();
  const iconsByName = new Map<string, string>();
  for (const { colors, icons } of Object.values(styleNames)) {
    for (const { name, color } of PALETTE) {
      colorsByName.set(name, color).set(normalizeName(colors[name]), color);
    }
    for (const [icon, label] of Object.entries(icons)) {
      iconsByName.set(icon, icon).set(normalizeName(label), icon);
    }
  }
  return { colorsByName, iconsByName };
}
