import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createAdvice, describeLook, openAdviceRequest } from '../support/adviceSteps';
import { dropResponses, failRequests, press, setOnline } from '../support/app';
import { fetchBalance, fetchItems, setGeneratorMode } from '../support/server';

const findCreateButton = () => screen.findByRole('button', { name: 'Create color schemes' });

describe('the request', () => {
  test('shows the cost and charges nothing until it is sent', async () => {
    const { account } = await openAdviceRequest('Color schemes');

    expect(await screen.findByText('Costs 1 credit')).toBeOnTheScreen();
    expect(await fetchBalance(account)).toBe(5);
  });

  test('shows what was understood, and sends the words', async () => {
    const { account } = await openAdviceRequest('Color schemes');

    await describeLook('warm, no grey');

    expect(await screen.findByText('No gray')).toBeOnTheScreen();
    expect(screen.getByText('Warm')).toBeOnTheScreen();
    await press('Create color schemes');
    expect(await screen.findByText(/your words: “warm, no grey”/)).toBeOnTheScreen();
    expect(await fetchBalance(account)).toBe(4);
  });

  test('says before the charge that nothing was understood', async () => {
    await openAdviceRequest('Color schemes');

    await describeLook('for my aunt');

    expect(await screen.findByText('We didn’t understand this direction')).toBeOnTheScreen();
    await press('Create without a direction');
    expect(await screen.findByText('Drawn from your room’s colors and light.')).toBeOnTheScreen();
  });

  test('waits for a direction that could not be checked', async () => {
    await openAdviceRequest('Color schemes');
    const { restore } = failRequests('POST /directions/interpret');

    await describeLook('sage');

    expect(await screen.findByText('We couldn’t check your direction.')).toBeOnTheScreen();
    expect(await findCreateButton()).toBeDisabled();
    restore();
    await press('Try again');
    expect(await screen.findByText('Sage')).toBeOnTheScreen();
  });

  test('refuses a direction that rules out every fabric', async () => {
    await openAdviceRequest('Color schemes');

    await describeLook('no solids, textures or prints');

    expect(await screen.findByText(/rules out almost every fabric/)).toBeOnTheScreen();
    expect(await findCreateButton()).toBeDisabled();
  });

  test('leads to Store without credits', async () => {
    await openAdviceRequest('Color schemes', { balance: 0 });
    expect(await findCreateButton()).toBeDisabled();

    await press('Get more');

    expect(await screen.findByRole('heading', { name: 'Store' })).toBeOnTheScreen();
  });

  test('is charged once when its response is lost', async () => {
    const { account } = await openAdviceRequest('Color schemes');
    const restore = dropResponses('POST /generations');
    await press('Create color schemes');
    await screen.findByText(/can’t reach Pleatwise/);
    restore();

    await press('Create color schemes');

    await screen.findByRole('button', { name: 'New direction' });
    expect(await fetchBalance(account)).toBe(4);
  });
});

describe('color schemes', () => {
  test('show the code of a pressed color', async () => {
    const { generation } = await createAdvice('Color schemes');
    const [hex] = generation.schemes[0].swatches;

    await fireEvent.press(screen.getAllByRole('button', { name: new RegExp(hex) })[0]);

    expect(await screen.findByText(hex)).toBeOnTheScreen();
  });

  test('reopen from Home, offline and without a charge', async () => {
    const { account, generation, services } = await createAdvice('Color schemes');
    await press('Back');
    await press('Back');
    await screen.findByText(/palettes/);
    await setOnline(services, false);

    await press(/Color schemes/);

    expect(await screen.findByText(generation.schemes[0].reason)).toBeOnTheScreen();
    expect(await fetchBalance(account)).toBe(4);
  });

  test('are shared as a picture', async () => {
    const { services } = await createAdvice('Color schemes');

    await press('Share');
    await press('Share picture');

    await waitFor(() => expect(services.shareSheet.shareImage).toHaveBeenCalledTimes(1));
  });
});

describe('a room concept', () => {
  test('shows its picture, paint and notes', async () => {
    const { concept } = (await createAdvice('Room concept')).generation;

    expect(screen.getByLabelText('Compare Before and After')).toBeOnTheScreen();
    const texts = [concept.wall.note, ...concept.furnitureNotes, ...concept.lightingNotes];
    texts.forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
  });

  test('leads to Review with its fabric', async () => {
    const { generation } = await createAdvice('Room concept');

    await press('Preview on my current walls');

    expect(await screen.findByLabelText('Step 4 of 4: Review')).toBeOnTheScreen();
    expect(screen.getByText(generation.fabrics[0].name)).toBeOnTheScreen();
  });

  test('is shared once its pictures have loaded', async () => {
    const { services } = await createAdvice('Room concept');
    await press('Share');

    for (const label of ['Before', 'After']) {
      await fireEvent(await screen.findByLabelText(label), 'load', { nativeEvent: {} });
    }
    await press('Share picture');

    await waitFor(() => expect(services.shareSheet.shareImage).toHaveBeenCalledTimes(1));
  });

  test('that fails is refunded and can be tried again with its direction', async () => {
    const { account } = await openAdviceRequest('Room concept');
    await setGeneratorMode('error');
    await press('Coastal', 'checkbox');
    await press('Create room concept');
    expect(await screen.findByText('1 credit was returned to you.')).toBeOnTheScreen();

    await press('Try again');

    expect(await screen.findByRole('checkbox', { name: 'Coastal' })).toBeChecked();
    expect((await fetchItems(account, '/generations'))[0].status).toBe('refunded');
    expect(await fetchBalance(account)).toBe(5);
  });
});
