import {
  get,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import { minuteMs } from '@chulgo/domain';
import { failureOf, type Failure } from '../api/failure';
import { i18n, languageFor } from '../i18n';
import { formats } from '../i18n/useFormat';
import { showToast } from './toast';

/** A screen's own words for the failures that it can explain better. */
export type Wording = Partial<Record<Failure['code'], string>>;

/** Plain words for whatever a call rejected with. */
export function failureMessage(error: unknown, wording?: Wording): string {
  const { code, retryAfterSeconds = 0 } = failureOf(error);
  if (code === 'rate_limited' && retryAfterSeconds > 60) {
    const { duration } = formats[languageFor([i18n.language])];
    const wholeMinutes = Math.ceil(retryAfterSeconds / 60) * minuteMs;
    return i18n.t('errors.tryAgainIn', { time: duration(wholeMinutes) });
  }
  return wording?.[code] ?? i18n.t(`errors.failure.${code}`);
}

export function toastFailure(error: unknown) {
  showToast(failureMessage(error), 'error');
}

/** Puts a 422's codes beside their inputs. Anything else is left for `FormFailure` to show. */
export function showFailureIn<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
  wording?: Wording,
) {
  const isInput = (name: string): name is FieldPath<Values> =>
    get(form.getValues(), name) !== undefined;
  let shown = false;
  for (const [name, message] of Object.entries(failureOf(error).fields ?? {})) {
    if (isInput(name)) {
      form.setError(name, { message }, { shouldFocus: !shown });
      shown = true;
    }
  }
  if (!shown) {
    form.setError('root', { message: failureMessage(error, wording) });
  }
}
