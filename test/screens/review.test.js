import { act, screen } from '@testing-library/react-native';

import { updateDraft } from '../../hooks/useDraftStore';
import { planVariants } from '../../libs/style';
import {
  dropResponses,
  fillField,
  press,
  renderSignedInApp,
  restartApp,
  setOnline
} from '../support/app';
import { fetchBalance, fetchItems, setGeneratorMode } from '../support/server';
import { openReviewStep } from '../support/steps';

const PURGED_PROJECT_ID = '00000000-0000-4000-8000-000000000000';

const findResult = () => screen.findByRole('button', { name: 'Regenerate' });

test('the count defaults to the number of fabrics and a lower one names the omitted fabric', async () => {
  await renderSignedInApp();
  const fabricNames = await openReviewStep(3);
  expect(screen.getByText('Costs 3 credits')).toBeOnTheScreen();

  await press('2 previews', 'radio');

  expect(screen.getByText('Costs 2 credits')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`^${fabricNames[2]} is left out`))).toBeOnTheScreen();
});

test('the server renders the variants that the app plans', async () => {
  const { account } = await renderSignedInApp();
  await openReviewStep(3);

  await press('4 previews', 'radio');
  await press('Generate');
  await findResult();

  const [generation] = await fetchItems(account, '/generations');
  const plan = planVariants(generation.fabrics, generation, 4);
  expect(generation.outputs).toMatchObject(
    plan.map(({ fabric, openingState }) => ({ fabricId: fabric.id, openingState }))
  );
});

test('Generate is disabled while the balance is below the count', async () => {
  await renderSignedInApp({ balance: 1 });
  await openReviewStep(2);
  await screen.findByText('Window found');

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText('You have only 1 credit')).toBeOnTheScreen();
});

test('Generate is disabled offline', async () => {
  const { services } = await renderSignedInApp();
  await openReviewStep();
  await screen.findByText('Window found');

  await setOnline(services, false);

  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to generate.')).toBeOnTheScreen();
});

test('a photo without a window gets a warning before any charge', async () => {
  await setGeneratorMode('no_window');
  const { account } = await renderSignedInApp({ balance: 5 });

  await openReviewStep();

  expect(await screen.findByText('No window found in this photo')).toBeOnTheScreen();
  expect(await fetchBalance(account)).toBe(5);
});

test('lost responses, a restart and a second Generate charge once', async () => {
  const { account, services } = await renderSignedInApp({ balance: 5 });
  await openReviewStep();
  const restoreResponses = dropResponses('POST /generations');
  await press('Generate');
  await screen.findByText(/^We can’t reach Pleatwise/);
  restoreResponses();

  await restartApp(services);
  await press(/Continue your project/);
  await press('Continue');
  await press('Generate');
  await findResult();

  expect(await fetchItems(account, '/generations')).toHaveLength(1);
  expect(await fetchBalance(account)).toBe(4);
});

test('a draft whose upload was purged uploads its photo again', async () => {
  const { account, services } = await renderSignedInApp();
  await openReviewStep();
  await screen.findByText('Window found');
  await act(() => updateDraft({ projectId: PURGED_PROJECT_ID }));

  await restartApp(services);
  await press(/Continue your project/);
  await press('Continue');
  await press('Generate');
  await findResult();

  expect(await fetchItems(account, '/generations')).toMatchObject([{ status: 'succeeded' }]);
});

test('the project name titles the result and its row on Home', async () => {
  await renderSignedInApp();
  await openReviewStep();

  await fillField('Project name (optional)', '  Müller & Co. study ');
  await press('Generate');

  expect(await screen.findByRole('heading', { name: 'Müller & Co. study' })).toBeOnTheScreen();
  await press('Back');
  expect(await screen.findByRole('button', { name: /Müller & Co\. study/ })).toBeOnTheScreen();
});
