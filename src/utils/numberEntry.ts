import { floorTo, roundTo, settle } from "../engine";
import { clamp, isWithin, type NumberEntry, type Range, type Units } from "../models";
import { trimmed } from "./format";
import type { NumberRules, Quantity } from "./quantities";
import type { Reading } from "./reading";
import type { Unit } from "./units";

export const EMPTY_ENTRY: NumberEntry = { text: "", units: "metric" };

/** The ends are rounded inwards, so that a printed bound is itself accepted. */
function describeRange({ min, max }: Range, { fromMetric, symbol }: Unit): string {
  const low = -floorTo(-fromMetric(min), 0.1);
  const high = floorTo(fromMetric(max), 0.1);
  const unit = symbol === "%" ? symbol : ` ${symbol}`;
  return `${trimmed(low, 1)}${low < 0 ? " to " : "–"}${trimmed(high, 1)}${unit}`;
}

/** Typed text as a metric value. Messages speak in the unit that the field now shows. */
export function readNumber(
  text: string,
  rules: NumberRules,
  typedIn: Unit,
  shownIn = typedIn,
): Reading<number> {
  const ask = `Enter ${describeRange(rules.range, shownIn)}.`;
  const refuse = (...sentences: (string | false | undefined)[]) => ({
    error: sentences.filter(Boolean).join(" "),
  });

  if (text.trim() === "") {
    return rules.whenEmpty === undefined
      ? refuse("This is required.", ask)
      : { value: rules.whenEmpty };
  }
  const typed = rules.parse(text);
  if (typed === null) return refuse("This isn’t a number.", ask, rules.formats);
  const value = typedIn.toMetric(typed);
  if (!isWithin(settle(value), rules.range)) return refuse(ask, rules.hint?.(typed, shownIn));
  if (rules.decimals === 0 && !Number.isInteger(typed)) return refuse("Use a whole number.", ask);
  return { value: clamp(value, rules.range) };
}

export function readEntry(entry: NumberEntry, quantity: Quantity, units: Units): Reading<number> {
  if (typeof entry === "number") return { value: entry };
  return readNumber(entry.text, quantity, quantity.unit[entry.units], quantity.unit[units]);
}

/** A metric value as editable text: in full where it is a round figure, else to one place. */
export function editableText(value: number, { decimals }: NumberRules, unit: Unit): string {
  const shown = settle(unit.fromMetric(value));
  const isRound = roundTo(shown, 10 ** -decimals) === shown;
  return String(isRound ? shown : roundTo(shown, decimals === 0 ? 1 : 0.1));
}

/** What a field shows for its entry in the given units. */
export function entryText(entry: NumberEntry, quantity: Quantity, units: Units): string {
  const shownIn = quantity.unit[units];
  if (typeof entry === "number") return editableText(entry, quantity, shownIn);
  const typedIn = quantity.unit[entry.units];
  const typed = quantity.parse(entry.text);
  if (typed === null || typedIn.symbol === shownIn.symbol) return entry.text;
  return editableText(typedIn.toMetric(typed), quantity, shownIn);
}
