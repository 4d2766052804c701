import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

function describeIssue(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.code === 'too_small') {
    const count = Number(issue.minimum);
    if (issue.origin === 'number') return t('common.validation.minValue', { count });
    return count <= 1
      ? t('common.validation.required')
      : t('common.validation.minLength', { count });
  }
  if (issue.code === 'too_big') {
    const count = Number(issue.maximum);
    if (issue.origin === 'number') return t('common.validation.maxValue', { count });
    return t('common.validation.maxLength', { count });
  }
  return t('common.validation.invalid');
}

/** A form checked by a schema from `core`, with its errors in the athlete's language. */
export function useValidatedForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<Input>,
): UseFormReturn<Input, unknown, Output> {
  const { t } = useTranslation();
  return useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, { error: issue => describeIssue(issue, t) }),
  });
}
