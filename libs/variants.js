import { joinDetails } from './generation';
import { i18n } from '../locales';

/** Returns the outputs of a preview, each with its `fabric`, its style and a distinct `label`. */
export function listVariants({ outputs, fabrics, heading, length, mount, hardwareFinish }) {
  const hasRepeatedFabric = outputs.length > fabrics.length;

  return outputs.map((output) => {
    const fabric = fabrics.find(({ id }) => id === output.fabricId);
    const openingLabel = hasRepeatedFabric && i18n.t(`openingState.${output.openingState}.label`);
    const label = joinDetails(fabric.name, openingLabel);
    return { ...output, fabric, heading, length, mount, hardwareFinish, label };
  });
}

/** In the order of how much each changes the picture. */
function listStyleLabels({ heading, openingState, length, mount, hardwareFinish }) {
  return [
    i18n.t(`heading.${heading}.summary`),
    i18n.t(`openingState.${openingState}.label`),
    i18n.t(`length.${length}.summary`),
    i18n.t(`mount.${mount}.label`),
    i18n.t(`hardwareFinish.${hardwareFinish}.label`)
  ];
}

/** Names the fabric of `variant` and the main choice in which it differs from `otherVariant`. */
export function describeDifference(variant, otherVariant) {
  const otherLabels = listStyleLabels(otherVariant);
  const difference = listStyleLabels(variant).find((label, index) => label !== otherLabels[index]);
  return joinDetails(variant.fabric.name, difference);
}
