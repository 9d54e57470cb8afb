import { getGenerationPhoto } from './generation';
import { formatDirection, parseDirection, resolveHardwareFinish } from './style';
import { DEFAULT_STYLE_BY_TREATMENT } from '../constants/treatments';

export const EMPTY_DRAFT = {
  /** `{ width, height }` with `fileName` if the photo is on the device, or else `mediaKey`. */
  photo: null,
  projectId: null,
  name: '',
  fabrics: [],
  style: DEFAULT_STYLE_BY_TREATMENT.drapery,
  /** A direction in the user's own words also has the `hardwareFinish` that they ask for. */
  direction: { choice: null, text: '' },
  /** The server's response, with the `projectId` and `direction` of the request. */
  recommendation: null,
  /** Null until the user picks a count. */
  variantCount: null,
  /** `{ idempotencyKey, requestJson }` of the last attempt to generate. */
  submission: null
};

export function getVariantCount(draft) {
  return draft.variantCount ?? draft.fabrics.length;
}

export function buildGenerationRequest(draft) {
  return {
    projectId: draft.projectId,
    fabricIds: draft.fabrics.map((fabric) => fabric.id),
    ...draft.style,
    hardwareFinish: resolveHardwareFinish(draft.style, draft.direction),
    direction: formatDirection(draft.direction),
    variants: getVariantCount(draft)
  };
}

/** Returns a draft with the photo and choices of a generation, without its inactive fabrics. */
export function createDraftFromGeneration(generation) {
  const { treatment, heading, mount, length, openingState, hardwareFinish } = generation;
  const direction = parseDirection(generation.direction);
  const defaultFinish = resolveHardwareFinish({ hardwareFinish: null }, direction);
  const draft = {
    ...EMPTY_DRAFT,
    photo: getGenerationPhoto(generation),
    projectId: generation.projectId,
    name: generation.projectName ?? '',
    direction
  };
  // Color schemes, and a concept that did not finish, have no style.
  if (treatment === null) return draft;

  return {
    ...draft,
    fabrics: generation.fabrics.filter((fabric) => fabric.active),
    style: {
      treatment,
      heading,
      mount,
      length,
      openingState,
      hardwareFinish: hardwareFinish === defaultFinish ? null : hardwareFinish
    },
    variantCount: generation.variants === generation.fabrics.length ? null : generation.variants
  };
}
