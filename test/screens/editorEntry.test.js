import { screen } from '@testing-library/react-native';

import { interceptRequests, press, renderSignedInApp } from '../support/app';
import { enterEditor, getProjectPath, saveEdits } from '../support/editor';
import { fetchBalance, setGeneratorMode } from '../support/server';
import { generatePreviews, openReviewStep } from '../support/steps';

describe('Review', () => {
  test('shows the silhouette of the treatment for free', async () => {
    const { account } = await renderSignedInApp({ balance: 5 });

    await openReviewStep();

    expect(await screen.findByLabelText('Where the fabric will hang')).toBeOnTheScreen();
    expect(await fetchBalance(account)).toBe(5);
  });

  test('can generate while the silhouette has not arrived', async () => {
    await renderSignedInApp();
    await openReviewStep();
    await screen.findByText('Window found');
    interceptRequests(`POST ${getProjectPath()}/placement`, () => new Promise(() => {}));
    await press('Edit style');
    await press(/^Closed/, 'radio');
    await press('Continue');
    expect(screen.queryByLabelText('Where the fabric will hang')).not.toBeOnTheScreen();

    await press('Generate');

    expect(await screen.findByRole('button', { name: 'Regenerate' })).toBeOnTheScreen();
  });

  test('asks to check a doubtful outline until the user has saved it', async () => {
    await setGeneratorMode('low_confidence');
    const { account } = await renderSignedInApp();
    await openReviewStep();
    expect(await screen.findByText('Is this your window?')).toBeOnTheScreen();

    await enterEditor('Check the outline');
    await saveEdits(account);

    expect(screen.queryByText('Is this your window?')).not.toBeOnTheScreen();
  });

  test('lets the user mark a window that was not found', async () => {
    await setGeneratorMode('no_window');
    await renderSignedInApp();
    await openReviewStep();

    await enterEditor('Mark the window myself');
    await press('Save');
    await press('Generate');

    expect(await screen.findByRole('button', { name: 'Regenerate' })).toBeOnTheScreen();
  });
});

describe('Result', () => {
  test('opens the editor, which leads to Review without a charge', async () => {
    const { account } = await renderSignedInApp({ balance: 5 });
    await generatePreviews();

    await enterEditor('Adjust the window');
    await saveEdits(account);

    expect(screen.getByText('Adjusted by you')).toBeOnTheScreen();
    expect(await fetchBalance(account)).toBe(4);
  });

  test('offers the editor after "No window found in this photo"', async () => {
    await setGeneratorMode('no_window');
    const { account } = await renderSignedInApp();
    await openReviewStep();
    await press('Generate');
    await screen.findByText('1 credit was returned to you.');

    await enterEditor('Mark the window myself');

    expect((await saveEdits(account)).windows).toHaveLength(1);
  });
});
