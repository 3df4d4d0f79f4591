import { boolean, object, type ObjectSchema } from 'yup';

import { idSchema, integerSchema, nameSchema } from '../field-schemas';

/** The user's changes to one chart. A chart without a record has its defaults. */
export interface ChartConfig {
  /** The chart's id in the catalog. */
  id: string;
  /** Null keeps the default title, which follows the language. */
  title: string | null;
  visible: boolean;
  sortIndex: number;
}

export const chartConfigSchema: ObjectSchema<ChartConfig> = object({
  id: idSchema,
  title: nameSchema.nullable(),
  visible: boolean().defined(),
  sortIndex: integerSchema,
});
