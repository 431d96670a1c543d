import { isWithin, type CalendarDay, type Range, type Timestamp } from "../models";
import { isCalendarDay } from "./dates";

/** Returns a clean copy of untrusted data, or throws a SchemaError. */
export type Schema<T> = (input: unknown) => T;
export type Shape<T> = { [Field in keyof Required<T>]: Schema<T[Field]> };

export class SchemaError extends Error {
  constructor(
    readonly expected: string,
    readonly path: string[] = [],
  ) {
    super(`${path.join(".") || "it"} must be ${expected}`);
  }
}

const matching =
  <T>(expected: string, accepts: (input: unknown) => boolean): Schema<T> =>
  (input) => {
    if (!accepts(input)) throw new SchemaError(expected);
    return input as T;
  };

export const isObject = (input: unknown): input is Record<string, unknown> =>
  typeof input === "object" && input !== null && !Array.isArray(input);

export const flag = matching<boolean>("true or false", (input) => typeof input === "boolean");

export const numberIn = (range: Range) =>
  matching<number>(
    `a number from ${range.min} to ${range.max}`,
    (input) => typeof input === "number" && isWithin(input, range),
  );

export const integerIn = (range: Range) =>
  matching<number>(
    `a whole number from ${range.min} to ${range.max}`,
    (input) => Number.isInteger(input) && isWithin(input as number, range),
  );

export const anyText = matching<string>("text", (input) => typeof input === "string");

export const textOf = (length: Range) =>
  matching<string>(
    `text of ${length.min} to ${length.max} characters`,
    (input) => typeof input === "string" && isWithin(input.length, length),
  );

export const oneOf = <T extends string>(values: readonly T[]) =>
  matching<T>(`one of ${values.join(", ")}`, (input) => values.includes(input as T));

export const calendarDay = matching<CalendarDay>(
  "a day written as YYYY-MM-DD",
  (input) => typeof input === "string" && isCalendarDay(input),
);

const INSTANT = /^[12]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;
const UTC_WITH_MILLISECONDS = /\.\d{3}Z$/;

/** Any ISO instant, in the one spelling that sorts as text. */
export const timestamp: Schema<Timestamp> = (input) => {
  if (typeof input !== "string" || !INSTANT.test(input) || Number.isNaN(Date.parse(input))) {
    throw new SchemaError("an ISO date and time");
  }
  return UTC_WITH_MILLISECONDS.test(input) ? input : new Date(input).toISOString();
};

export const withDefault =
  <T, Fallback>(schema: Schema<T>, fallback: Fallback): Schema<T | Fallback> =>
  (input) =>
    input === undefined || input === null ? fallback : schema(input);

export const orNull = <T>(schema: Schema<T>) => withDefault(schema, null);
export const optional = <T>(schema: Schema<T>) => withDefault(schema, undefined);

export const listOf =
  <T>(schema: Schema<T>): Schema<T[]> =>
  (input) => {
    if (!Array.isArray(input)) throw new SchemaError("a list");
    return input.map(schema);
  };

/** Keeps only the shape's fields, in the shape's order. */
export function objectOf<T>(shape: Shape<T>): Schema<T> {
  const fields = Object.entries<Schema<unknown>>(shape).map(([name, read]) => ({ name, read }));
  return (input) => {
    if (!isObject(input)) throw new SchemaError("a record");
    const output: Record<string, unknown> = {};
    for (const { name, read } of fields) {
      try {
        const value = read(input[name]);
        if (value !== undefined) output[name] = value;
      } catch (error) {
        throw error instanceof SchemaError
          ? new SchemaError(error.expected, [name, ...error.path])
          : error;
      }
    }
    return output as T;
  };
}

/** Adds a rule that spans several fields, and blames one of them when it is broken. */
export const refined =
  <T>(
    schema: Schema<T>,
    field: string,
    expected: string,
    holds: (value: T) => boolean,
  ): Schema<T> =>
  (input) => {
    const value = schema(input);
    if (!holds(value)) throw new SchemaError(expected, [field]);
    return value;
  };
