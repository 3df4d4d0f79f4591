import type { Box, FlowBox } from './boxes';
import type { PdfCanvas } from './pdf-canvas';
import { CONTENT } from './pdf-style';

const RUNNING_HEADER_GAP = 8;

/** Draws boxes from top to bottom, and starts a page when the current one is full. */
export class PageFlow {
  readonly pages: PdfCanvas[] = [];
  private top = Infinity;
  private pendingBoxes: FlowBox[] = [];
  private runningHeader: Box | undefined;

  constructor(private readonly createPage: () => PdfCanvas) {}

  addBox(box: FlowBox): void {
    this.pendingBoxes.push(box);
    if (!box.keepWithNext) this.flushBoxes();
  }

  /** Draws the boxes that are waiting for their successor. Call this after the last box. */
  flushBoxes(): void {
    const boxes = this.pendingBoxes;
    this.pendingBoxes = [];
    // A group that is taller than a page breaks between its boxes.
    boxes.forEach((box, index) => this.drawBox(box, this.hasSpaceFor(index === 0 ? boxes : [box])));
  }

  private hasSpaceFor(boxes: readonly FlowBox[]): boolean {
    const bottom = boxes.reduce((top, box) => top + (box.marginTop ?? 0) + box.height, this.top);
    return bottom <= CONTENT.bottom;
  }

  private drawBox(box: FlowBox, fitsPage: boolean): void {
    if (fitsPage) this.top += box.marginTop ?? 0;
    else this.startPage(box);
    box.draw(this.pages[this.pages.length - 1], CONTENT.left, this.top);
    this.top += box.height;
    this.runningHeader = box.runningHeader ?? this.runningHeader;
  }

  private startPage({ continuationHeader, runningHeader }: FlowBox): void {
    const page = this.createPage();
    this.pages.push(page);
    // A page that starts with a new section needs no header.
    const header = runningHeader ? undefined : this.runningHeader;
    header?.draw(page, CONTENT.left, CONTENT.top - RUNNING_HEADER_GAP - header.height);
    continuationHeader?.draw(page, CONTENT.left, CONTENT.top);
    this.top = CONTENT.top + (continuationHeader?.height ?? 0);
  }
}
