import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { openFromMenu, waitForCache, waitForRows } from '../support/accountSteps';
import {
  dropResponses,
  failRequests,
  fillField,
  press,
  renderSignedInApp,
  restartApp,
  setOnline
} from '../support/app';
import { fetchBalance, fetchItems, setGeneratorMode } from '../support/server';
import { openReviewStep } from '../support/steps';

const READY_ROW = { name: /Ready/ };
const SEARCH_LABEL = 'Search by project name';

async function openHistory(generationCount) {
  const app = await renderSignedInApp({ generationCount });
  await openFromMenu('History');
  const rows = await waitForRows(generationCount, 'button', READY_ROW);
  return { ...app, rows, generations: await fetchItems(app.account, '/generations') };
}

async function openHistoryOfNamedProject(name) {
  const { account, services, generations } = await openHistory(1);
  await account.api.patch(`/projects/${generations[0].projectId}`, { name });
  await screen.getByTestId('paged-list').props.refreshControl.props.onRefresh();
  await screen.findByText(name);
  return services;
}

function triggerDeleteAction(row) {
  return fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

test('a row shows its fabric, kind, status and date, and opens its result', async () => {
  const { rows, generations } = await openHistory(1);
  const fabricName = generations[0].fabrics[0].name;

  expect(rows[0]).toHaveTextContent(new RegExp(`${fabricName}Preview.*ReadyToday, \\d`));
  await userEvent.press(rows[0]);

  expect(await screen.findByRole('slider')).toBeOnTheScreen();
});

test.each([
  ['concept', 'Room concept'],
  ['scheme', 'Color schemes']
])('a %s opens its own result', async (kind, kindName) => {
  const { account, generations, services } = await openHistory(1);
  await account.api.post('/generations', { kind, projectId: generations[0].projectId });
  await restartApp(services);
  await openFromMenu('History');

  await press(new RegExp(`${kindName}.*Ready`));

  expect(await screen.findByRole('heading', { name: kindName })).toBeOnTheScreen();
});

test('only the first rows of a page are mounted', async () => {
  await renderSignedInApp({ generationCount: 20 });

  await openFromMenu('History');

  expect((await screen.findAllByRole('button', READY_ROW)).length).toBeLessThan(20);
});

test('an empty History leads to a new project', async () => {
  await openHistory(0);
  await screen.findByText('No previews yet, start with a room photo.');

  await press('New project');

  expect(await screen.findByLabelText('Step 1 of 4: Photo')).toBeOnTheScreen();
});

test.each([
  ['online', true],
  ['offline', false]
])('%s, a search finds a project by a part of its name in any case', async (_, isOnline) => {
  const services = await openHistoryOfNamedProject('Lakeside house');
  await setOnline(services, isOnline);

  await fillField(SEARCH_LABEL, 'kitchen');
  await screen.findByText('No projects match');
  await fillField(SEARCH_LABEL, ' LAKE ');

  expect(await screen.findByText('Lakeside house')).toBeOnTheScreen();
});

test('History is visible offline after a restart', async () => {
  const { services } = await openHistory(2);
  await waitForCache('outputs');

  await setOnline(services, false);
  await restartApp(services);
  await openFromMenu('History');

  expect(await screen.findAllByRole('button', READY_ROW)).toHaveLength(2);
});

describe('deleting an item', () => {
  test('through the screen reader action removes it and its images', async () => {
    const { account, generations, rows } = await openHistory(2);

    await triggerDeleteAction(rows[0]);

    await screen.findByText('Deleted from History');
    await waitForRows(1, 'button', READY_ROW);
    expect(await fetchItems(account, '/generations')).toEqual([generations[1]]);
    const imageRequest = account.api.get(`/media/${generations[0].outputKeys[0]}`);
    await expect(imageRequest).rejects.toMatchObject({ status: 404 });
  });

  test('deletes its cached images, except the photo that another item shows', async () => {
    const { generations, rows, services } = await openHistory(2);
    const [{ imageKey, thumbnailKey }] = generations[0].outputs;

    await triggerDeleteAction(rows[0]);

    await screen.findByText('Deleted from History');
    expect(services.imageCache.deleteImages).toHaveBeenCalledWith([thumbnailKey, imageKey]);
  });

  test("that is its project's last also deletes the cached photo", async () => {
    const { generations, rows, services } = await openHistory(1);

    await triggerDeleteAction(rows[0]);

    await screen.findByText('Deleted from History');
    expect(services.imageCache.deleteImages.mock.lastCall[0]).toContain(generations[0].photoKey);
  });

  test('does nothing unless it is confirmed', async () => {
    const { account, rows, services } = await openHistory(1);
    services.dialogs.confirm.mockResolvedValue(false);

    await userEvent.longPress(rows[0]);

    expect(services.dialogs.confirm).toHaveBeenCalledTimes(1);
    expect(await fetchItems(account, '/generations')).toHaveLength(1);
  });

  test('keeps the row and shows an error if the request fails', async () => {
    const { generations, rows } = await openHistory(1);
    failRequests(`DELETE /generations/${generations[0].id}`);

    await triggerDeleteAction(rows[0]);

    expect(await screen.findByText(/We can’t reach Pleatwise/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', READY_ROW)).toBeEnabled();
  });

  test('succeeds if the first response is lost', async () => {
    const { generations, rows } = await openHistory(1);
    dropResponses(`DELETE /generations/${generations[0].id}`);

    await triggerDeleteAction(rows[0]);

    expect(await screen.findByText('Deleted from History')).toBeOnTheScreen();
  });

  test('offline says why it cannot', async () => {
    const { rows, services } = await openHistory(1);
    await setOnline(services, false);

    await triggerDeleteAction(rows[0]);

    expect(await screen.findByText('Connect to the internet to delete.')).toBeOnTheScreen();
    expect(services.dialogs.confirm).not.toHaveBeenCalled();
  });

  test('that is unfinished returns its credit', async () => {
    await setGeneratorMode('hang');
    const { account } = await renderSignedInApp({ balance: 5 });
    await openReviewStep();
    await press('Generate');
    await screen.findByText('Creating your preview');
    await press('Back');
    await openFromMenu('History');

    await triggerDeleteAction(await screen.findByRole('button', { name: /Waiting|In progress/ }));

    await screen.findByText('Deleted from History');
    expect(await fetchBalance(account)).toBe(5);
  });
});
