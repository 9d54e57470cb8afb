import { screen, waitFor } from '@testing-library/react-native';

import { failRequests, fillField, press, renderSignedInApp } from '../support/app';
import { fetchItems } from '../support/server';
import { findFabricTiles, openFabricStep, selectFabrics } from '../support/steps';

async function listTileNames() {
  const tiles = await findFabricTiles();
  return tiles.map((tile) => tile.props.accessibilityLabel.split(',')[0]);
}

test('Continue is disabled until a fabric is selected', async () => {
  await renderSignedInApp();
  await openFabricStep();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();

  await selectFabrics(1);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('the grid loads 20 fabrics a page', async () => {
  const { account } = await renderSignedInApp();
  const catalog = await fetchItems(account, '/fabrics?limit=21');
  await openFabricStep();
  expect(await findFabricTiles()).toHaveLength(20);

  await press('Load more');

  expect(await screen.findByText(catalog[20].name)).toBeOnTheScreen();
});

test('the color and opacity filters combine', async () => {
  const { account } = await renderSignedInApp();
  const expected = await fetchItems(account, '/fabrics?colorFamily=blue&opacity=blackout');
  await openFabricStep();

  await press('Color');
  await press('Blue', 'radio');
  await press('Blackout', 'checkbox');

  await waitFor(async () =>
    expect(await listTileNames()).toEqual(expected.map(({ name }) => name))
  );
});

test('a search ignores case and outer spaces', async () => {
  await renderSignedInApp();
  await openFabricStep();

  await fillField('Search fabrics', '  HARBOR velvet ');

  await waitFor(async () => expect(await listTileNames()).toEqual(['Harbor Velvet']));
});

test('a tile stays mounted through a search that leaves it in place', async () => {
  await renderSignedInApp();
  await openFabricStep();
  const [firstTile] = await findFabricTiles();
  const [firstName] = await listTileNames();

  await fillField('Search fabrics', firstName);

  await waitFor(async () => expect(await listTileNames()).toEqual([firstName]));
  expect(firstTile).toBeOnTheScreen();
});

test('a fabric is removed from the selection bar', async () => {
  await renderSignedInApp();
  await openFabricStep();
  const [name] = await selectFabrics(1);

  await press(`Remove ${name}`);

  expect((await findFabricTiles())[0]).not.toBeChecked();
});

test('a search without matches offers the whole catalog again', async () => {
  await renderSignedInApp();
  await openFabricStep();

  await fillField('Search fabrics', 'no such fabric');
  await press('Show all fabrics');

  expect(await findFabricTiles()).toHaveLength(20);
});

test('the detail sheet shows a large swatch and selects the fabric', async () => {
  await renderSignedInApp();
  await openFabricStep();
  await fillField('Search fabrics', 'Sage Stripe');
  await waitFor(async () => expect(await listTileNames()).toEqual(['Sage Stripe']));

  await press('Details of Sage Stripe');
  expect(screen.getByLabelText('Swatch of Sage Stripe')).toBeOnTheScreen();
  await press('Select this fabric');

  expect(screen.getByRole('button', { name: 'Remove Sage Stripe' })).toBeOnTheScreen();
});

test('a catalog that fails to load can be tried again', async () => {
  await renderSignedInApp();
  const { restore } = failRequests('GET /fabrics');
  await openFabricStep();
  await screen.findByText('This didn’t load');

  restore();
  await press('Try again');

  expect(await findFabricTiles()).toHaveLength(20);
});
