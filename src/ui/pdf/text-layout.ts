import {
  createBlankLine,
  createColumns,
  createRule,
  createSpacer,
  createTextLines,
  stackBoxes,
  type FlowBox,
} from './boxes';
import type { EmbeddedFonts } from './embedded-font';
import type {
  FieldsBlock,
  FiguresBlock,
  HeadingBlock,
  ParagraphBlock,
  SignaturesBlock,
} from './pdf-content';
import { CONTENT, getColumnWidth, PRINT_PALETTE, TEXT_STYLES } from './pdf-style';

const HEADING_STYLES = {
  title: { marginTop: 0, subtitleStyle: TEXT_STYLES.lead },
  section: { marginTop: 32, subtitleStyle: TEXT_STYLES.muted },
  subsection: { marginTop: 20, subtitleStyle: TEXT_STYLES.detail },
};
const FIGURES_PADDING = { horizontal: 12, vertical: 8 };
const BLANK_FIELD_HEIGHT = 24;
const SIGNATURE_HEIGHT = 56;

export function layOutHeading(fonts: EmbeddedFonts, block: HeadingBlock): FlowBox {
  const { level, text, subtitle, ruleColor } = block;
  const { marginTop, subtitleStyle } = HEADING_STYLES[level];
  const box = stackBoxes([
    ...(ruleColor
      ? [createRule(CONTENT.width, { thickness: 2, color: ruleColor }), createSpacer(8)]
      : []),
    ...createTextLines(fonts, text, TEXT_STYLES[level], CONTENT.width),
    ...(subtitle ? createTextLines(fonts, subtitle, subtitleStyle, CONTENT.width) : []),
  ]);
  const runningHeader =
    level === 'section'
      ? stackBoxes(createTextLines(fonts, text, TEXT_STYLES.label, CONTENT.width))
      : undefined;
  return { ...box, marginTop, keepWithNext: true, runningHeader };
}

export function layOutParagraph(fonts: EmbeddedFonts, { text, style }: ParagraphBlock): FlowBox {
  const lines = createTextLines(fonts, text, TEXT_STYLES[style], CONTENT.width);
  return { ...stackBoxes(lines), marginTop: 6 };
}

export function layOutFigures(fonts: EmbeddedFonts, { figures }: FiguresBlock): FlowBox {
  const { horizontal, vertical } = FIGURES_PADDING;
  const columns = createColumns(
    figures,
    ({ label, value, detail }, width) => [
      ...createTextLines(fonts, label, TEXT_STYLES.label, width),
      ...createTextLines(fonts, value, TEXT_STYLES.figure, width),
      ...createTextLines(fonts, detail, TEXT_STYLES.detail, width),
    ],
    getColumnWidth(figures.length, CONTENT.width - 2 * horizontal),
  );
  const height = columns.height + 2 * vertical;
  return {
    height,
    marginTop: 8,
    keepWithNext: true,
    draw: (canvas, x, y) => {
      canvas.fillRectangle({ x, y, width: CONTENT.width, height }, PRINT_PALETTE.surfaceVariant);
      columns.draw(canvas, x + horizontal, y + vertical);
    },
  };
}

export function layOutFields(fonts: EmbeddedFonts, { fields }: FieldsBlock): FlowBox {
  const columns = createColumns(fields, ({ label, value }, width) => [
    ...createTextLines(fonts, label, TEXT_STYLES.label, width),
    ...(value === ''
      ? [createBlankLine(width, BLANK_FIELD_HEIGHT)]
      : createTextLines(fonts, value, TEXT_STYLES.field, width)),
  ]);
  return { ...columns, marginTop: 18 };
}

export function layOutSignatures(fonts: EmbeddedFonts, block: SignaturesBlock): FlowBox {
  const box = stackBoxes([
    ...createTextLines(fonts, block.declaration, TEXT_STYLES.body, CONTENT.width),
    createColumns(block.signatures, ({ label, detail }, width) => [
      createBlankLine(width, SIGNATURE_HEIGHT),
      ...createTextLines(fonts, label, TEXT_STYLES.strong, width),
      ...createTextLines(fonts, detail, TEXT_STYLES.detail, width),
    ]),
  ]);
  return { ...box, marginTop: 26 };
}
