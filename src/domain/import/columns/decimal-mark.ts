import { pairs } from 'd3-array';

import type { Micros } from '../../numbers/micros';
import type { DecimalMark } from '../../numbers/parse-typed-number';
import { takeSample, type Cell } from '../cells/cell';
import type { DateOrder } from '../cells/date-cell';
import { getMarkEvidence, getOtherMark, parseNumberCell } from '../cells/number-cell';
import type { Table } from '../table/find-tables';
import type { Column } from './column';
import { isOwnFormat } from './own-format';

export interface DecimalMarkQuestion {
  type: 'decimalMark';
  columnIndex: number;
  text: string;
  choices: { mark: DecimalMark; valueMicros: Micros }[];
}

export interface MarkDecision {
  mark: DecimalMark;
  question: DecimalMarkQuestion | null;
}

interface ColumnEvidence {
  /** The mark that most of the unambiguous cells have. */
  provenMark: DecimalMark | null;
  /** A cell such as `1.234`, and its separator. */
  ambiguous: { cell: Cell; separator: DecimalMark } | null;
}

const SAMPLE_SIZE = 60;
const CONTINUITY_SAMPLE_SIZE = 1000;

/** Neighboring values within this factor of each other are continuous. */
const MAX_CONTINUOUS_FACTOR = 1.5;

function findMajorityMark(marks: readonly (DecimalMark | null)[]): DecimalMark | null {
  const pointLead =
    marks.filter((mark) => mark === '.').length - marks.filter((mark) => mark === ',').length;
  if (pointLead === 0) return null;
  return pointLead > 0 ? '.' : ',';
}

function summarizeEvidence(cells: readonly Cell[]): ColumnEvidence {
  const provenMarks: DecimalMark[] = [];
  let ambiguous: ColumnEvidence['ambiguous'] = null;
  for (const cell of cells) {
    const evidence = getMarkEvidence(cell);
    if (evidence?.isAmbiguous) ambiguous ??= { cell, separator: evidence.mark };
    else if (evidence) provenMarks.push(evidence.mark);
  }
  return { provenMark: findMajorityMark(provenMarks), ambiguous };
}

/** Searches the whole column only if its sample proves nothing. */
function collectEvidence({ rows }: Table, { index, sample, role }: Column): ColumnEvidence {
  const evidence = summarizeEvidence(sample);
  if (evidence.provenMark || role === 'ignored') return evidence;
  const cells = rows
    .map((row) => row[index])
    .filter((cell) => typeof cell === 'string' && /[.,]/.test(cell));
  const provingCells = cells.filter((cell) => !/^\s*[1-9]\d{0,2}[.,]\d{3}\s*$/.test(String(cell)));
  return summarizeEvidence([
    ...takeSample(cells, SAMPLE_SIZE),
    ...takeSample(provingCells, SAMPLE_SIZE),
  ]);
}

/** Finds the mark under which the values are continuous: 997 is followed by 1006, not by 1.006. */
function findContinuousMark({ rows }: Table, columnIndex: number): DecimalMark | null {
  const sampleRows = takeSample(rows, CONTINUITY_SAMPLE_SIZE);
  const countContinuousSteps = (mark: DecimalMark): number => {
    const values = sampleRows
      .map((row) => parseNumberCell(row[columnIndex] ?? '', mark))
      .filter((value) => value > 0);
    return pairs(values).filter(
      ([first, second]) => Math.max(first / second, second / first) < MAX_CONTINUOUS_FACTOR,
    ).length;
  };
  const pointLead = countContinuousSteps('.') - countContinuousSteps(',');
  if (pointLead === 0) return null;
  return pointLead > 0 ? '.' : ',';
}

/** The mark that the file's other conventions imply, if they leave no real doubt. */
function findConventionalMark(
  { delimiter }: Table,
  separator: DecimalMark,
  dateOrder: DateOrder,
): DecimalMark | null {
  if (delimiter === ';') return separator === ',' ? ',' : null;
  if (dateOrder === 'mdy') return '.';
  return delimiter === ',' && dateOrder === 'ymd' && separator === '.' ? '.' : null;
}

/**
 * Decides what `1.234` means in each column, by index. The evidence is, in this order: the column's
 * other cells, its continuity, the other columns, and the file's conventions.
 */
export function decideDecimalMarks(
  table: Table,
  columns: readonly Column[],
  dateOrder: DateOrder,
): MarkDecision[] {
  if (isOwnFormat(table) && (table.delimiter === ';' || table.delimiter === ',')) {
    return columns.map(() => ({ mark: table.delimiter === ';' ? ',' : '.', question: null }));
  }
  // Values of different meters in one column jump by themselves.
  const hasMixedMeters = columns.some(
    ({ role, sample }) => role === 'meter' && new Set(sample).size > 1,
  );
  const findings = columns.map((column) => {
    const isNumeric = column.content === 'number' || column.role === 'value';
    const { provenMark, ambiguous } = isNumeric
      ? collectEvidence(table, column)
      : summarizeEvidence([]);
    const needsContinuity = ambiguous && !provenMark && !hasMixedMeters;
    return {
      provenMark,
      ambiguous,
      continuousMark: needsContinuity ? findContinuousMark(table, column.index) : null,
    };
  });
  const tableProvenMark = findMajorityMark(findings.map(({ provenMark }) => provenMark));
  const tableMark =
    tableProvenMark ?? findMajorityMark(findings.map(({ continuousMark }) => continuousMark));

  return findings.map(({ provenMark, ambiguous, continuousMark }, columnIndex) => {
    if (provenMark || !ambiguous) return { mark: provenMark ?? tableMark ?? '.', question: null };
    const inferredMark =
      continuousMark ?? tableMark ?? findConventionalMark(table, ambiguous.separator, dateOrder);
    const mark = inferredMark ?? ambiguous.separator;
    if (inferredMark && (tableProvenMark ?? mark) === mark) return { mark, question: null };

    const choices = [mark, getOtherMark(mark)].map((choice) => ({
      mark: choice,
      valueMicros: parseNumberCell(ambiguous.cell, choice),
    }));
    return {
      mark,
      question: { type: 'decimalMark', columnIndex, text: String(ambiguous.cell).trim(), choices },
    };
  });
}
