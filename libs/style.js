import {
  DEFAULT_STYLE_BY_TREATMENT,
  DIRECTION_PRESETS,
  HARDWARE_FINISH_BY_DIRECTION,
  HARDWARE_FINISHES,
  OPENING_STATES_BY_TREATMENT
} from '../constants/treatments';

export function isLengthAvailable(mount, length) {
  return mount === 'outside' || length === 'sill';
}

/** Returns `style` with `field` set to `value`, and the fields that depend on it made valid. */
export function changeStyle(style, field, value) {
  if (style[field] === value) return style;
  if (field === 'treatment') return DEFAULT_STYLE_BY_TREATMENT[value];
  if (field === 'mount') {
    const length = value === 'inside' ? 'sill' : DEFAULT_STYLE_BY_TREATMENT[style.treatment].length;
    return { ...style, mount: value, length };
  }
  return { ...style, [field]: value };
}

/** Returns the user's own choice of finish, or else the default of the design direction. */
export function resolveHardwareFinish(style, direction) {
  return (
    style.hardwareFinish ??
    HARDWARE_FINISH_BY_DIRECTION[direction.choice] ??
    direction.hardwareFinish ??
    HARDWARE_FINISHES[0]
  );
}

/** Converts `{ choice, text }`, where `choice` is a preset, 'custom' or null, to the API's value. */
export function formatDirection({ choice, text }) {
  return choice === 'custom' ? text.trim() || null : choice;
}

export function parseDirection(value) {
  const isCustom = value !== null && !DIRECTION_PRESETS.includes(value);
  return isCustom ? { choice: 'custom', text: value } : { choice: value, text: '' };
}

/**
 * Returns the `{ fabric, openingState }` of each variant, as the server assigns them: variants
 * cycle through `fabrics`, and a repeated fabric takes the next opening state.
 */
export function planVariants(fabrics, style, variantCount) {
  const openingStates = OPENING_STATES_BY_TREATMENT[style.treatment];
  const firstStateIndex = openingStates.indexOf(style.openingState);

  return Array.from({ length: variantCount }, (_, index) => {
    const repeatCount = Math.floor(index / fabrics.length);
    return {
      fabric: fabrics[index % fabrics.length],
      openingState: openingStates[(firstStateIndex + repeatCount) % openingStates.length]
    };
  });
}
