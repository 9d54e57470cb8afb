import { screen, userEvent } from '@testing-library/react-native';

import { press } from './app';

const FABRIC_LABEL = /, (Sheer|Light filtering|Blackout)$/;

export function findFabricTiles() {
  return screen.findAllByRole('checkbox', { name: FABRIC_LABEL });
}

/** Selects the first `count` fabrics of the catalog and returns their names. */
export async function selectFabrics(count) {
  const tiles = (await findFabricTiles()).slice(0, count);
  for (const tile of tiles) await userEvent.press(tile);
  return tiles.map((tile) => tile.props.accessibilityLabel.replace(FABRIC_LABEL, ''));
}

// Each function below starts on Home.

export async function openFabricStep() {
  await press('New project');
  await press('Library');
  await screen.findByRole('heading', { name: 'Choose fabrics' });
}

export async function openStyleStep(fabricCount = 1) {
  await openFabricStep();
  const fabricNames = await selectFabrics(fabricCount);
  await press('Continue');
  return fabricNames;
}

export async function openReviewStep(fabricCount = 1) {
  const fabricNames = await openStyleStep(fabricCount);
  await press('Continue');
  return fabricNames;
}

export async function generatePreviews(fabricCount = 1) {
  const fabricNames = await openReviewStep(fabricCount);
  await press('Generate');
  await screen.findByRole('button', { name: 'Regenerate' });
  return fabricNames;
}
