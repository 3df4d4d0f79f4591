import type { TFunction } from 'i18next';

import type { PdfBlock, TableBlock } from '../../ui/pdf/pdf-content';

interface TitledTable extends Pick<TableBlock, 'columns' | 'rows'> {
  title: string;
  subtitle?: string;
}

export function createTitledTable(t: TFunction, table: TitledTable): PdfBlock[] {
  const { title, subtitle, columns, rows } = table;
  const continuationTitle = t('report.continued', { title });
  return [
    { type: 'heading', level: 'subsection', text: title, subtitle },
    { type: 'table', columns, rows, continuationTitle },
  ];
}
