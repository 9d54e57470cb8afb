import { z } from 'zod';

import { WIDTH_RANGES } from '../../constants/editor';
import { i18n } from '../../locales';

const CENTIMETERS_PER_INCH = 2.54;
const INCHES_PER_FOOT = 12;
const EIGHTHS = ['', '⅛', '¼', '⅜', '½', '⅝', '¾', '⅞'];

const SUFFIXES = [
  { pattern: /(?:in\.?|inch|inches|")$/, unit: 'in', factor: 1 },
  { pattern: /(?:cm\.?|centimet(?:er|re)s?)$/, unit: 'cm', factor: 1 },
  { pattern: /(?:mm|millimet(?:er|re)s?)$/, unit: 'cm', factor: 0.1 },
  { pattern: /(?:m|met(?:er|re)s?)$/, unit: 'cm', factor: 100 }
];
const FEET = /^(.+?)(?:'|ft\.?|foot|feet)[ ,-]*(.*)$/;
const DECIMAL = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
const GROUPED_MILLIMETERS = /^(\d)[., ](\d{3} ?m[mi])/;

function normalizeText(text) {
  return (
    text
      // Without the space, NFKC would turn "47½" into "471⁄2".
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
      .normalize('NFKC')
      .toLowerCase()
      .replace(/⁄/g, '/')
      .replace(/[‐–]/g, '-')
      .replace(/[’‘′]/g, "'")
      .replace(/''|[”“]/g, '"')
      .replace(/\s+/g, ' ')
      .trim()
      .replace(GROUPED_MILLIMETERS, '$1$2')
  );
}

function parseNumber(text) {
  if (DECIMAL.test(text)) return Number(text.replace(',', '.'));
  const [, whole = 0, numerator, denominator] = text.match(FRACTION) ?? [];
  const fraction = numerator / denominator;
  // "471/2" lacks a space; it does not mean 235.5.
  return fraction < 1 ? Number(whole) + fraction : NaN;
}

function parseQuantity(text, defaultUnit) {
  const suffix = SUFFIXES.find(({ pattern }) => pattern.test(text));
  if (!suffix) return { value: parseNumber(text), unit: defaultUnit };
  const value = parseNumber(text.replace(suffix.pattern, '').trim()) * suffix.factor;
  return { value, unit: suffix.unit };
}

function parseFeetAndInches([, feetText, inchesText]) {
  const { value, unit } = parseQuantity(inchesText || '0', 'in');
  const inches = unit === 'in' ? value : NaN;
  return { value: parseNumber(feetText.trim()) * INCHES_PER_FOOT + inches, unit };
}

/**
 * Returns the `{ value, unit }` that `text` means, in 'in' or 'cm', or null if it is no length.
 * A unit in `text` wins over `defaultUnit`.
 */
export function parseWidth(text, defaultUnit) {
  const normalizedText = normalizeText(text);
  const feetMatch = normalizedText.match(FEET);
  const { value, unit } = feetMatch
    ? parseFeetAndInches(feetMatch)
    : parseQuantity(normalizedText, defaultUnit);
  return Number.isFinite(value) ? { value: Number(value.toFixed(4)), unit } : null;
}

/** Returns the number alone, as a tape measure shows it. */
export function formatWidthValue({ value, unit }) {
  const fraction = unit === 'in' && EIGHTHS[(value % 1) * EIGHTHS.length];
  return fraction ? `${Math.floor(value)}${fraction}` : String(value);
}

export function describeWidth(width) {
  return i18n.t(`editor.width.value.${width.unit}`, { value: formatWidthValue(width) });
}

/** Returns `width` in the other unit, to the nearest millimeter or eighth of an inch. */
export function convertWidth({ value, unit }) {
  return unit === 'in'
    ? { value: Number((value * CENTIMETERS_PER_INCH).toFixed(1)), unit: 'cm' }
    : { value: Math.round((value / CENTIMETERS_PER_INCH) * 8) / 8, unit: 'in' };
}

export function getLocaleUnit() {
  return /-(US|CA)\b/.test(Intl.DateTimeFormat().resolvedOptions().locale) ? 'in' : 'cm';
}

function findWidthProblem(width) {
  if (!width) return 'editor.width.invalid';
  const { min, max } = WIDTH_RANGES[width.unit];
  return width.value < min || width.value > max ? `editor.width.outOfRange.${width.unit}` : null;
}

/** Converts the form's `{ text, unit }` to `{ width }`, which is null for an empty text. */
export const widthSchema = z
  .object({ text: z.string().trim(), unit: z.enum(Object.keys(WIDTH_RANGES)) })
  .transform(({ text, unit }, context) => {
    if (text === '') return { width: null };
    const width = parseWidth(text, unit);
    const message = findWidthProblem(width);
    if (message) context.issues.push({ code: 'custom', path: ['text'], input: text, message });
    return { width };
  });
