/** What a form field was read as, or what to tell the person who filled it in. */
export type Reading<T> = { value: T } | { error: string };

export type Readings<Values> = { [Field in keyof Values]: Reading<Values[Field]> };
export type FieldErrors<Values> = Partial<Record<keyof Values, string>>;

export interface FormReading<Values> {
  /** Null while any field has an error. */
  values: Values | null;
  /** In the order the fields were given. */
  errors: FieldErrors<Values>;
}

export function readAll<Values>(readings: Readings<Values>): FormReading<Values> {
  const values: Partial<Values> = {};
  const errors: FieldErrors<Values> = {};
  for (const field in readings) {
    const reading: Reading<Values[typeof field]> = readings[field];
    if ("error" in reading) errors[field] = reading.error;
    else values[field] = reading.value;
  }
  return { values: Object.keys(errors).length === 0 ? (values as Values) : null, errors };
}

export const valueOf = <T>(reading: Reading<T>) => ("value" in reading ? reading.value : null);

/** Text without its outer spaces. Too much is refused, never cut. */
export function readText(text: string, maxLength: number): Reading<string> {
  const value = text.trim();
  return value.length > maxLength
    ? { error: `Use at most ${maxLength} characters. This has ${value.length}.` }
    : { value };
}
