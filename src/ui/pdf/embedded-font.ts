import './text-decoder-polyfill';

import fontkit, { type Font } from '@cantoo/fontkit';
import { PDFHexString, type PDFDocument, type PDFFont } from '@cantoo/pdf-lib';

import type { FontWeight } from '../../device/fonts/font-types';
import { MISSING_GLYPH } from './pdf-style';

/** Characters are encoded one at a time, so these features would only cost time to parse. */
const DISABLED_FEATURES = { ccmp: false, kern: false, liga: false, mark: false, mkmk: false };

/** Controls, joiners, variation selectors and skin tones have no glyph of their own. */
const INVISIBLE_PATTERN = /[\p{Cc}\p{Cf}\p{Variation_Selector}\p{Emoji_Modifier}]/u;

interface Glyph {
  hexCode: string;
  /** In font sizes. */
  width: number;
}

/** Caches each character's glyph, because shaping every table cell takes minutes on Hermes. */
export class EmbeddedFont {
  /** True once a character was replaced with `MISSING_GLYPH`. */
  hasMissingGlyphs = false;
  private readonly glyphCache = new Map<string, Glyph>();

  private constructor(
    readonly pdfFont: PDFFont,
    private readonly sourceFont: Font,
  ) {}

  static async embed(document: PDFDocument, fontFile: Uint8Array): Promise<EmbeddedFont> {
    document.registerFontkit(fontkit);
    const pdfFont = await document.embedFont(fontFile, {
      subset: true,
      features: { ...DISABLED_FEATURES },
    });
    return new EmbeddedFont(pdfFont, fontkit.create(fontFile) as Font);
  }

  measureText(text: string, size: number): number {
    let width = 0;
    for (const character of text) width += this.getGlyph(character).width;
    return width * size;
  }

  encodeText(text: string): PDFHexString {
    let hexCodes = '';
    for (const character of text) hexCodes += this.getGlyph(character).hexCode;
    return PDFHexString.of(hexCodes);
  }

  private getGlyph(character: string): Glyph {
    let glyph = this.glyphCache.get(character);
    if (!glyph) {
      const printable = this.toPrintable(character);
      glyph = {
        hexCode: this.pdfFont.encodeText(printable).asString(),
        width: this.pdfFont.widthOfTextAtSize(printable, 1),
      };
      this.glyphCache.set(character, glyph);
    }
    return glyph;
  }

  private toPrintable(character: string): string {
    if (/\s/.test(character)) return ' ';
    if (INVISIBLE_PATTERN.test(character)) return '';
    if (this.sourceFont.hasGlyphForCodePoint(character.codePointAt(0) ?? 0)) return character;
    this.hasMissingGlyphs = true;
    return MISSING_GLYPH;
  }
}

export type EmbeddedFonts = Record<FontWeight, EmbeddedFont>;
