const DIGITS = /^\d+$/;
const GROUPED_THOUSANDS = /^[1-9]\d{0,2}[., ]\d{3}$/;
const DECIMAL = /^\d+[.,]\d{1,2}$/;
const DIGITS_AND_SEPARATORS = /^\d[\d., ]*$/;

/**
 * Parses a quantity as people type it: `1.200`, `1200 cc`, `85,5`.
 * Returns `{ value }`, or `{ error }` with `required`, `ambiguous-number` or `not-a-number`.
 * A separator before exactly three digits groups thousands; before one or two it is decimal.
 */
export function parseTypedNumber(text, { units = [] } = {}) {
  const normalizedText = text.trim().toLowerCase().replace(/\s+/g, ' ');
  const unit = units.find((candidate) => normalizedText.endsWith(candidate));
  const numberText = unit ? normalizedText.slice(0, -unit.length).trim() : normalizedText;

  if (numberText === '') return { error: 'required' };
  if (DIGITS.test(numberText)) return { value: Number(numberText) };
  if (GROUPED_THOUSANDS.test(numberText)) return { value: Number(numberText.replace(/\D/, '')) };
  if (DECIMAL.test(numberText)) return { value: Number(numberText.replace(',', '.')) };
  return { error: DIGITS_AND_SEPARATORS.test(numberText) ? 'ambiguous-number' : 'not-a-number' };
}
