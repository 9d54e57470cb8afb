import { screen } from '@testing-library/react-native';

import { fillField, press, renderSignedInApp } from '../support/app';
import { fetchItems } from '../support/server';
import { openStyleStep } from '../support/steps';

async function generateFromStyleStep(account) {
  await press('Continue');
  await press('Generate');
  await screen.findByRole('button', { name: 'Regenerate' });
  const [generation] = await fetchItems(account, '/generations');
  return generation;
}

test('every drapery choice reaches the server', async () => {
  const { account } = await renderSignedInApp();
  await openStyleStep();

  for (const choice of ['Grommet', 'Apron', 'Tied back', 'Nickel']) await press(choice, 'radio');
  await press('In my own words', 'checkbox');
  await fillField('Describe the look', ' <b>Warm</b> & "calm" ');

  expect(await generateFromStyleStep(account)).toMatchObject({
    treatment: 'drapery',
    heading: 'grommet',
    mount: 'outside',
    length: 'apron',
    openingState: 'tied_back',
    hardwareFinish: 'nickel',
    direction: '<b>Warm</b> & "calm"'
  });
});

test('a roman shade replaces the choices that only drapery has', async () => {
  const { account } = await renderSignedInApp();
  await openStyleStep();
  await press('Tied back', 'radio');

  await press('Roman shade', 'radio');
  await press('Hobbled', 'radio');

  expect(screen.queryByRole('radio', { name: 'Tied back' })).toBeNull();
  expect(await generateFromStyleStep(account)).toMatchObject({
    treatment: 'roman',
    heading: 'hobbled',
    openingState: 'half_open'
  });
});

test('an inside mount ends at the sill and says why the other lengths are disabled', async () => {
  await renderSignedInApp();
  await openStyleStep();

  await press('Inside', 'radio');

  expect(screen.getByRole('radio', { name: 'Sill' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Apron' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Floor' })).toBeDisabled();
  expect(screen.getByText('An inside mount always ends at the sill.')).toBeOnTheScreen();
});

test('a design direction selects its hardware finish', async () => {
  await renderSignedInApp();
  await openStyleStep();

  await press('Traditional', 'checkbox');

  expect(screen.getByRole('radio', { name: 'Brass' })).toBeChecked();
});
