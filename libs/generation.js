import { i18n } from '../locales';

export const GENERATION_STAGES = ['queued', 'analyzing', 'rendering', 'saving'];

export function isGenerationActive({ status }) {
  return status === 'queued' || status === 'running';
}

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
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

/** Returns the outputs of a preview, each with its `fabric` and a `label` that tells it apart. */
export function listVariants({ outputs, fabrics }) {
  const hasRepeatedFabric = outputs.length > fabrics.length;

  return outputs.map((output) => {
    const fabric = fabrics.find(({ id }) => id === output.fabricId);
    const openingLabel = hasRepeatedFabric && i18n.t(`openingState.${output.openingState}.label`);
    return { ...output, fabric, label: joinDetails(fabric.name, openingLabel) };
  });
}
