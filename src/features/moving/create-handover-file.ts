import type { SharedFile } from '../../device/files/file-types';
import type { Meter } from '../../domain/meters/meter';
import type { HandoverCounter, HandoverMeter } from '../../domain/moving/handover';
import { joinDetails } from '../../i18n/join-details';
import type { PdfBlock, TableCell, TableRow } from '../../ui/pdf/pdf-content';
import { createPdfFile } from '../export/create-pdf-file';
import type { ExportJob } from '../export/export-job';
import { createTitledTable } from '../export/titled-table';
import type { MovingForm } from './moving-form';

type HandoverDetails = Omit<MovingForm, 'groupKey'>;

const PARTIES = ['outgoing', 'incoming'] as const;

/** A field is never split across pages, so further line breaks become spaces. */
const MAX_FIELD_LINES = 20;

function toFieldValue(text: string): string {
  const lines = text.split(/[\r\n]+/).flatMap((line) => line.trim() || []);
  const lastLine = lines.splice(MAX_FIELD_LINES - 1).join(' ');
  return [...lines, lastLine].join('\n').trim();
}

/** Without a reading of the day, both cells are lines to fill in by hand. */
function listReadingCells(
  { t, formatter }: ExportJob,
  meter: Meter,
  { reading }: HandoverCounter,
): TableCell[] {
  if (!reading) {
    return [
      { text: null, details: [meter.unit] },
      { text: null, details: [t('handover.dateAndTime')] },
    ];
  }
  return [
    { text: formatter.formatReading(reading.valueMicros, meter), isStrong: true },
    { text: formatter.formatDateTime(reading.takenAt) },
  ];
}

function listMeterRows(job: ExportJob, { meter, serial, counters }: HandoverMeter): TableRow[] {
  const { t } = job;
  const kind = t(`meterEditor.kinds.${meter.kind}`);
  return counters.map((counter) => {
    const detail = joinDetails([
      meter.kind !== 'other' && kind !== meter.name && kind,
      meter.hasTariffs && t(`readings.tariff.${counter.tariff}`),
    ]);
    return {
      cells: [
        { text: meter.name, isStrong: true, details: [detail] },
        { text: serial },
        ...listReadingCells(job, meter, counter),
      ],
    };
  });
}

export function createHandoverFile(
  job: ExportJob,
  meters: readonly HandoverMeter[],
  details: HandoverDetails,
): Promise<SharedFile> {
  const { t, formatter } = job;
  const blocks: PdfBlock[] = [
    {
      type: 'heading',
      level: 'title',
      text: t('handover.title'),
      subtitle: t('handover.subtitle'),
    },
    {
      type: 'fields',
      fields: [
        { label: t('handover.address'), value: toFieldValue(details.address) },
        { label: t('handover.date'), value: formatter.formatLocalDate(details.date) },
      ],
    },
    {
      type: 'fields',
      fields: PARTIES.map((party) => ({
        label: t(`handover.${party}Name`),
        value: toFieldValue(details[`${party}Name`]),
      })),
    },
    ...createTitledTable(t, {
      title: t('readings.listTitle'),
      columns: [
        { title: t('report.columns.meter'), flex: 6 },
        { title: t('handover.serial'), flex: 6 },
        { title: t('report.columns.reading'), flex: 5.5, anchor: 'end' },
        { title: t('handover.readAt'), flex: 5.5, anchor: 'end' },
      ],
      rows: meters.flatMap((meter) => listMeterRows(job, meter)),
    }),
    { type: 'paragraph', style: 'detail', text: t('handover.readingNote') },
    {
      type: 'fields',
      fields: [{ label: t('handover.remarks'), value: toFieldValue(details.remarks) }],
    },
    {
      type: 'signatures',
      declaration: t('handover.declaration', { date: formatter.formatLocalDate(details.date) }),
      signatures: PARTIES.map((party) => ({
        label: `${t(`handover.${party}Name`)} ${details[`${party}Name`].trim()}`,
        detail: t('handover.signature'),
      })),
    },
  ];
  return createPdfFile(job, `${t('handover.title')} ${details.date}`, blocks);
}
