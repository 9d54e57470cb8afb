import { i18n } from '../locales';

const DETAIL_SEPARATOR = ' · ';

export const GENERATION_STAGES = ['queued', 'analyzing', 'rendering', 'saving'];

export function isGenerationActive({ status }) {
  return status === 'queued' || status === 'running';
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}

export function splitDetails(text) {
  return text.split(DETAIL_SEPARATOR);
}

/** For example "Pinch pleat · Floor length · Open". */
export function describeStyle({ heading, length, openingState }) {
  return joinDetails(
    i18n.t(`heading.${heading}.summary`),
    i18n.t(`length.${length}.summary`),
    i18n.t(`openingState.${openingState}.label`)
  );
}

/** For example "Oat Linen" or "Oat Linen + 2 more". */
export function describeFabrics(fabrics) {
  const [{ name }, ...otherFabrics] = fabrics;
  if (otherFabrics.length === 0) return name;
  return i18n.t('generation.fabricsAndMore', { name, count: otherFabrics.length });
}

function describeSchemes(schemes) {
  return schemes && i18n.t('generation.schemeCount', { count: schemes.length });
}

export function joinFabricNames(fabrics) {
  return fabrics.map(({ name }) => name).join(', ');
}

/** Returns the `title` of a generation in a list, and its `details`, most telling first. */
export function describeGeneration({ concept, fabrics, heading, kind, projectName, schemes }) {
  const summaries =
    kind === 'preview'
      ? [describeFabrics(fabrics), i18n.t(`heading.${heading}.summary`)]
      : [i18n.t(`generation.kind.${kind}`), concept?.name ?? describeSchemes(schemes)];
  const [title, ...details] = [projectName, ...summaries].filter(Boolean);
  return { title, details };
}

export function getGenerationPhoto({ photoKey, photoWidth, photoHeight }) {
  return { mediaKey: photoKey, width: photoWidth, height: photoHeight };
}

/** Returns the `Picture` image of one of the outputs of `generation`. */
export function getOutputImage(generation, { imageKey, thumbnailKey }) {
  const placeholder = { mediaKey: thumbnailKey };
  return { ...getGenerationPhoto(generation), mediaKey: imageKey, placeholder };
}

/** Returns the keys of the stored images that `generation` shows. */
export function listMediaKeys({ photoKey, thumbnailKey, outputs }) {
  const outputKeys = outputs.flatMap((output) => [output.imageKey, output.thumbnailKey]);
  return [...new Set([photoKey, thumbnailKey, ...outputKeys])];
}
