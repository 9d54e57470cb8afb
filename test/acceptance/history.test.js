import { screen, waitFor } from '@testing-library/react-native';

import { expandList, openFromMenu, waitForRows } from '../support/accountSteps';
import { press, renderSignedInApp, setOnline } from '../support/app';
import { fetchItems } from '../support/server';
import { openReviewStep } from '../support/steps';

/** Waits until `count` rows show, and returns their titles. */
function waitForTitles(count, titlePattern) {
  return waitFor(
    () => {
      const titles = screen.queryAllByText(titlePattern).map((title) => title.props.children);
      expect(titles).toHaveLength(count);
      return titles;
    },
    { interval: 500, timeout: 60_000 }
  );
}

test('8. two presses of "Load more" show 45 unique rows and no further load', async () => {
  const { account } = await renderSignedInApp({ generationCount: 45 });
  // Each generation has another fabric, whose name is its row's title.
  const generations = await fetchItems(account, '/generations?limit=45');
  const expectedTitles = generations.map(({ fabrics }) => fabrics[0].name);
  const titlePattern = new RegExp(`^(${expectedTitles.join('|')})$`);
  await openFromMenu('History');
  await expandList();

  await waitForTitles(20, titlePattern);
  await press('Load more');
  await waitForTitles(40, titlePattern);
  await press('Load more');
  const titles = await waitForTitles(45, titlePattern);

  expect(titles).toEqual(expectedTitles);
  expect(new Set(titles).size).toBe(45);
  expect(screen.queryByText('Load more')).toBeNull();
}, 240_000);

test('10. offline, the banner shows, cached History is visible and Generate is disabled', async () => {
  const { services } = await renderSignedInApp({ generationCount: 4 });
  await screen.findByRole('button', { name: 'See all' });
  await openReviewStep();
  for (const step of ['Style', 'Fabric', 'Photo', 'Home']) {
    await press('Back');
    await screen.findByLabelText(step === 'Home' ? 'Open menu' : new RegExp(`of 4: ${step}`));
  }

  await setOnline(services, false);

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  await openFromMenu('History');
  await waitForRows(4, 'button', { name: /Ready/ });
  await press('Back');
  await press(/Continue your project/);
  await press('Continue');
  expect(await screen.findByRole('button', { name: 'Generate' })).toBeDisabled();
  expect(screen.getByText('Connect to the internet to generate.')).toBeOnTheScreen();
});
