import { isExtraDigit } from '../../readings/check-reading';
import { subtractCounterValues } from '../../readings/counter-log';
import type { ExchangedCounter } from '../../readings/exchange';
import type { Instant } from '../../time/time-range';
import type { ImportEntry } from '../series/import-series';
import {
  isExchangeValue,
  isImported,
  isSteepDrop,
  type Point,
  type SkipEntry,
} from './counter-points';
import { explainDrop, type DropExplanation } from './explain-drop';
import { listChoices, type Finding, type Resolution } from './finding';
import { findBoundaryJump, isPlausibleUse } from './plausible-use';

export interface PlannedExchange extends Omit<ExchangedCounter, 'tariff'> {
  exchangedAt: Instant;
  newSerial: string | null;
}

export interface ReviewSettings {
  /** Makes the findings' keys unique within the import. */
  counterKey: string;
  wholeDigits: number | null;
  /** A drop up to this size is negative use. 0 for a meter that does not run backwards. */
  maxBackwardsMicros: number;
  /** False for values that the user has confirmed before. */
  checksRate: boolean;
  /** The user's choices, by finding key. */
  resolutions: Partial<Record<string, Resolution>>;
  skipEntry: SkipEntry;
}

/** Walks through a counter's stored and imported values, and resolves each drop between them. */
export class CounterReview {
  readonly entries: ImportEntry[] = [];
  readonly exchanges: PlannedExchange[] = [];
  readonly findings: Finding[] = [];
  hasNegativeUse = false;

  /** The accepted values since the last exchange, rollover or accepted drop. They ascend. */
  private accepted: Point[] = [];

  constructor(
    private readonly points: readonly Point[],
    private readonly settings: ReviewSettings,
  ) {
    let index = 0;
    while (index < points.length) {
      const point = points[index];
      const { accepted } = this;
      const isInOrder =
        accepted.length === 0 || point.valueMicros >= accepted[accepted.length - 1].valueMicros;
      if (isInOrder && point.event !== 'newStart') {
        accepted.push(point);
        index++;
      } else {
        index += this.resolveDrop(index);
      }
    }
    if (settings.checksRate) this.checkLastValue();
    this.startSegment([]);
  }

  /** Commits the accepted values, which no later drop can then call into doubt. */
  private startSegment(points: Point[]): void {
    if (this.settings.checksRate) this.checkBoundaries();
    for (const point of this.accepted) {
      if (isImported(point) && !isExchangeValue(point)) this.entries.push(point);
    }
    this.accepted = points;
  }

  /** Accepts `point` for good, and continues from it. */
  private restartAt(point: Point): void {
    this.accepted.push(point);
    this.startSegment([{ ...point, rowNumber: null }]);
  }

  /** Returns the number of points that it has consumed. */
  private resolveDrop(index: number): number {
    const { accepted, points, settings } = this;
    const previous = accepted[accepted.length - 1];
    const point = points[index];
    if (point.event === 'newStart' && isImported(point))
      this.addExchange(previous, point, point.valueMicros);
    const isStoredDrop =
      !isImported(point) && previous.takenAt === this.findStoredBefore(index)?.takenAt;
    const stepMicros = subtractCounterValues(
      point.valueMicros,
      previous.valueMicros,
      point.rolloverDigits ?? 0,
    );
    if (point.event === 'newStart' || stepMicros >= 0 || isStoredDrop) {
      this.restartAt(point);
      return 1;
    }
    if (
      isImported(point) &&
      this.exchanges.at(-1)?.exchangedAt === point.takenAt &&
      previous.event !== 'newStart'
    ) {
      settings.skipEntry(point, 'conflict');
      return 1;
    }

    if (
      settings.maxBackwardsMicros > 0 &&
      (-stepMicros <= settings.maxBackwardsMicros || point.event === 'backwards')
    ) {
      return this.acceptBackwards(point);
    }

    const drop = { accepted, points, index };
    const explanation = explainDrop(drop, settings.wholeDigits);
    const isSingleOutlier = 'count' in explanation && explanation.count === 1;
    if (settings.maxBackwardsMicros > 0 && !isSingleOutlier && !isSteepDrop(previous, point)) {
      return this.acceptBackwards(point);
    }
    switch (this.addFinding(explanation.type, previous, point, listChoices(explanation, drop))) {
      case 'exchange':
        return this.acceptExchange(previous, point);
      case 'rollover':
        this.restartAt({
          ...point,
          rolloverDigits: explanation.type === 'rollover' ? explanation.rolloverDigits : null,
        });
        return 1;
      case 'skip':
        return this.skipValues(explanation, index);
      default:
        return this.acceptBackwards(point);
    }
  }

  private findStoredBefore(index: number): Point | undefined {
    let storedIndex = index - 1;
    while (storedIndex >= 0 && isImported(this.points[storedIndex])) storedIndex--;
    return this.points[storedIndex];
  }

  private acceptBackwards(point: Point): number {
    const previous = this.accepted[this.accepted.length - 1];
    if (
      isImported(point) &&
      point.takenAt === previous.takenAt &&
      !isExchangeValue(point) &&
      !isExchangeValue(previous)
    ) {
      this.settings.skipEntry(point, 'conflict');
    } else {
      this.hasNegativeUse = true;
      this.restartAt(point);
    }
    return 1;
  }

  private acceptExchange(previous: Point, point: Point): number {
    if (point.takenAt === previous.takenAt) {
      // The minute has a reading already, so the value becomes the new counter's start.
      this.addExchange(previous, point, point.valueMicros);
      if (isImported(previous) && isImported(point))
        this.accepted.splice(-1, 1, { ...previous, note: previous.note ?? point.note });
      this.restartAt({ ...point, event: 'newStart' });
    } else {
      const startedAtZero =
        point.valueMicros >= 0 &&
        isSteepDrop(previous, point) &&
        isPlausibleUse(this.accepted, point.valueMicros, point.takenAt);
      this.addExchange(previous, point, startedAtZero ? 0 : point.valueMicros);
      this.restartAt(point);
    }
    return 1;
  }

  private addExchange(oldFinal: Point, point: Point, newStartMicros: number): void {
    const newSerial = isImported(point) ? point.serial : null;
    this.exchanges.push({
      exchangedAt: point.takenAt,
      oldFinalMicros: oldFinal.valueMicros,
      newStartMicros,
      newSerial,
    });
  }

  /** Skips the high values before the drop or the low ones after it. A stored value always stays. */
  private skipValues({ type }: DropExplanation, index: number): number {
    const { accepted, points } = this;
    const previous = accepted[accepted.length - 1];
    const reason = previous.takenAt === points[index].takenAt ? 'conflict' : 'doubtful';
    if (type === 'tooHigh') {
      const keptCount =
        accepted.findLastIndex(({ valueMicros }) => valueMicros <= points[index].valueMicros) + 1;
      for (const entry of accepted.splice(keptCount).filter(isImported))
        this.settings.skipEntry(entry, reason);
      return 0;
    }
    let count = 0;
    for (; index + count < points.length; count++) {
      const point = points[index + count];
      if (!isImported(point) || isExchangeValue(point) || point.valueMicros >= previous.valueMicros)
        break;
      this.settings.skipEntry(point, count === 0 ? reason : 'doubtful');
    }
    return count;
  }

  /** A jump between stored and imported values suggests that the file is of another meter. */
  private checkBoundaries(): void {
    const jump = findBoundaryJump(this.accepted);
    const isReported = this.findings.at(-1)?.next === jump?.[1];
    if (jump && !isReported) this.addFinding('unusuallyHigh', ...jump, ['keep']);
  }

  /** No later value can expose a typo in the last one, and it would make every new reading "lower". */
  private checkLastValue(): void {
    const [previous, last] = [this.accepted.at(-2), this.accepted.at(-1)];
    if (!previous || !last || !isImported(last)) return;
    const hasExtraDigit = isExtraDigit(previous.valueMicros, last.valueMicros);
    const isPlausible = isPlausibleUse(
      this.accepted.slice(0, -1),
      last.valueMicros - previous.valueMicros,
      last.takenAt,
    );
    if (isPlausible ?? !hasExtraDigit) return;
    if (
      this.addFinding(
        'unusuallyHigh',
        previous,
        last,
        hasExtraDigit ? ['skip', 'keep'] : ['keep', 'skip'],
      ) === 'skip'
    ) {
      this.accepted.pop();
      this.settings.skipEntry(last, 'doubtful');
    }
  }

  private addFinding(
    type: Finding['type'],
    previous: Point,
    next: Point,
    choices: Resolution[],
  ): Resolution {
    const key = `${this.settings.counterKey}/${previous.takenAt}/${next.takenAt}`;
    const resolution =
      choices.find((choice) => choice === this.settings.resolutions[key]) ?? choices[0];
    this.findings.push({ key, type, previous, next, choices, resolution });
    return resolution;
  }
}
