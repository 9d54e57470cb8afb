import tinycolor from 'tinycolor2';

import { joinDetails } from './generation';
import { parseDirection } from './style';
import { colors } from '../constants/theme';
import { DEFAULT_STYLE_BY_TREATMENT } from '../constants/treatments';
import { i18n } from '../locales';

const SUGGESTED_FIELDS = ['treatment', 'heading', 'mount', 'length'];

/** Returns the `{ name, hex }` of each color of `scheme`. */
export function listSwatches({ swatches, swatchNames }) {
  return swatches.map((hex, index) => ({ hex, name: swatchNames[index] }));
}

export function listSchemeFabrics(scheme, { fabrics }) {
  return scheme.fabricIds.map((fabricId) => fabrics.find(({ id }) => id === fabricId));
}

/** Returns the key in `colors` of the text color that is more legible on `hex`. */
export function chooseTextColor(hex) {
  const isDarkLegible =
    tinycolor.readability(hex, colors.text) >= tinycolor.readability(hex, colors.onPrimary);
  return isDarkLegible ? 'text' : 'onPrimary';
}

/** For example "Drawn from your room, in a coastal direction."; `value` is the API's direction. */
export function describeSource(value) {
  const { choice, text } = parseDirection(value);
  if (choice === null) return i18n.t('advice.source.none');
  if (choice === 'custom') return i18n.t('advice.source.custom', { text });
  const preset = i18n.t(`direction.${choice}.label`).toLowerCase();
  return i18n.t('advice.source.preset', { preset });
}

/** For example "Drapery · Pinch pleat · Floor length". */
export function describeSuggestedStyle({ treatment, heading, length }) {
  return joinDetails(
    i18n.t(`treatment.${treatment}.label`),
    i18n.t(`heading.${heading}.label`),
    i18n.t(`length.${length}.summary`)
  );
}

export function isSuggestionApplied(style, suggestion) {
  return SUGGESTED_FIELDS.every((field) => style[field] === suggestion[field]);
}

/** Returns `style` with the suggested fields. The user's other choices stay if they still apply. */
export function applySuggestion(style, { treatment, heading, mount, length }) {
  const base = style.treatment === treatment ? style : DEFAULT_STYLE_BY_TREATMENT[treatment];
  return { ...base, heading, mount, length };
}
