const PASTED_MINUS = /^[−–]/;
const DECIMAL = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads the whole text as one number, with a comma or a point as its decimal mark. */
export function parseDecimal(text: string): number | null {
  const cleaned = text.trim().replace(PASTED_MINUS, "-");
  // Adding zero turns a typed "-0" into 0.
  return DECIMAL.test(cleaned) ? Number(cleaned.replace(",", ".")) + 0 : null;
}

/** For fields of whole numbers, where "1,200" can only mean 1200. */
export function parseGrouped(text: string): number | null {
  const trimmed = text.trim();
  return parseDecimal(THOUSANDS.test(trimmed) ? trimmed.replace(/[.,]/, "") : trimmed);
}

/** For number pads that have no minus key. */
export function flipSign(text: string): string {
  const cleaned = text.trim().replace(PASTED_MINUS, "-");
  return cleaned.startsWith("-") ? cleaned.slice(1) : `-${cleaned}`;
}
