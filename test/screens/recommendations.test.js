import { screen, userEvent } from '@testing-library/react-native';

import { describeLook } from '../support/adviceSteps';
import {
  failRequests,
  interceptRequests,
  press,
  renderSignedInApp,
  restartApp,
  setOnline
} from '../support/app';
import { fetchItems } from '../support/server';
import { openFabricStep, openStyleStep } from '../support/steps';

const RECOMMENDED_LABEL = /^[^,]+: /;

const findRecommendedFabrics = () => screen.findAllByRole('checkbox', { name: RECOMMENDED_LABEL });

async function openRecommendations() {
  const app = await renderSignedInApp();
  await openFabricStep();
  await press('Recommend for me');
  await findRecommendedFabrics();
  return app;
}

test('six fabrics are pinned, and one can be selected', async () => {
  await openRecommendations();
  const rows = await findRecommendedFabrics();

  await userEvent.press(rows[0]);

  expect(rows).toHaveLength(6);
  expect(rows[0]).toBeChecked();
  expect(screen.getByText('1 of 3')).toBeOnTheScreen();
});

test('a refined direction changes the fabrics and the suggested style', async () => {
  await openRecommendations();
  await press('Refine');
  await describeLook('nursery, needs to be dark for naps');
  await press('Recommend again');
  await screen.findByText(/your words/);
  const [firstRow] = await findRecommendedFabrics();
  expect(firstRow).toHaveTextContent(/Blackout/);
  await userEvent.press(firstRow);
  await press('Continue');

  await press('Use this style');

  expect(await screen.findByRole('radio', { name: /^Roman shade/ })).toBeChecked();
  expect(screen.getByText('This style is selected below.')).toBeOnTheScreen();
});

test('the recommendation is kept over a restart without another request', async () => {
  const { services } = await openRecommendations();
  const { attempts } = failRequests('POST /recommend');

  await restartApp(services);
  await press(/Continue your project/);

  expect(await findRecommendedFabrics()).toHaveLength(6);
  expect(attempts).toHaveLength(0);
});

test('another photo does not inherit the recommendation', async () => {
  await openRecommendations();

  await press('Change photo');
  await press('Library');

  expect(await screen.findByRole('button', { name: 'Recommend for me' })).toBeOnTheScreen();
});

test('the request is repeated while the photo is being analyzed', async () => {
  await renderSignedInApp();
  await openFabricStep();
  const restore = interceptRequests('POST /recommend', (config) => {
    restore();
    const response = { status: 409, headers: {}, data: { code: 'analysis_missing' } };
    return Promise.reject(Object.assign(new Error('status=409'), { config, response }));
  });

  await press('Recommend for me');

  expect(await findRecommendedFabrics()).toHaveLength(6);
});

test('the daily limit says when it resets', async () => {
  const { account } = await renderSignedInApp({ generationCount: 1 });
  const [{ projectId }] = await fetchItems(account, '/generations');
  for (let count = 0; count < 20; count += 1) await account.api.post('/recommend', { projectId });
  await openFabricStep();

  await press('Recommend for me');

  expect(await screen.findByText(/^They reset at \d+:\d\d\s[AP]M/)).toBeOnTheScreen();
});

test('offline, the button is disabled and says why', async () => {
  const { services } = await renderSignedInApp();
  await openFabricStep();

  await setOnline(services, false);

  expect(screen.getByRole('button', { name: 'Recommend for me' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to get recommendations.')).toBeOnTheScreen();
});

test("a direction in the user's own words selects the hardware that it names", async () => {
  await renderSignedInApp();
  await openStyleStep();

  await describeLook('modern, with brass');

  expect(await screen.findByRole('radio', { name: /^Brass/, checked: true })).toBeOnTheScreen();
});
