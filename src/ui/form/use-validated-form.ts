import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema } from 'yup';

/** `schema` only validates. It needs no entry for a field without rules, and never casts values. */
export function useValidatedForm<Values extends FieldValues>(
  schema: AnyObjectSchema,
  initialValues: Values,
): UseFormReturn<Values> {
  return useForm<Values>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: yupResolver(schema, { strict: true }, { raw: true }) as Resolver<Values>,
  });
}
