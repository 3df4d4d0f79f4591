import { object, type ObjectSchema } from 'yup';

import { idSchema, integerSchema, nameSchema } from '../field-schemas';

export interface Group {
  id: string;
  name: string;
  sortIndex: number;
}

export const groupSchema: ObjectSchema<Group> = object({
  id: idSchema,
  name: nameSchema,
  sortIndex: integerSchema,
});
