import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { failRequests, fillField, press, renderSignedInApp, setOnline } from '../support/app';
import { enterEditor, getProjectPath, saveEdits } from '../support/editor';
import { openReviewStep } from '../support/steps';

const DETECTED_CORNERS = [
  [0.3, 0.2],
  [0.7, 0.2],
  [0.7, 0.7],
  [0.3, 0.7]
];
const WIDTH_LABEL = 'Width with the frame (optional)';

async function openEditor() {
  const app = await renderSignedInApp({ balance: 5 });
  await openReviewStep();
  await enterEditor('Adjust');
  return app;
}

/** Drags one finger through `points`, fractions of the photo in the canvas of `enterEditor`. */
async function dragThrough(points, endState = State.END) {
  const touches = points.map(([x, y]) => ({ x: 16 + 400 * x, y: 16 + 300 * y }));
  await act(async () =>
    fireGestureHandler(getByGestureTestId('editor-drag'), [
      { ...touches[0], state: State.BEGAN },
      ...touches.map((touch) => ({ ...touch, state: State.ACTIVE })),
      { ...touches.at(-1), state: endState }
    ])
  );
}

function performAction(name, actionName) {
  return fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName }
  });
}

test('adding a window zooms out, so that the new one is in view', async () => {
  await openEditor();
  await press('Zoom in');
  await screen.findByRole('button', { name: 'Zoom out' });

  await press('Add a window');

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

// prettier-ignore
describe('the editor', () => {
  test('saves a dragged corner', async () => {
    const { account } = await openEditor();

    await dragThrough([[0.3, 0.2], [0.2, 0.1]]);

    const { windows } = await saveEdits(account);
    expect(windows[0].corners).toEqual([[0.2, 0.1], ...DETECTED_CORNERS.slice(1)]);
  });

  test('ignores a drag that the system cancels', async () => {
    await openEditor();

    await dragThrough([[0.3, 0.2], [0.2, 0.1]], State.CANCELLED);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  test('moves a corner and paints through accessibility actions', async () => {
    const { account } = await openEditor();

    await performAction('Top left corner', 'moveLeft');
    await press('Furniture', 'radio');
    await performAction(/^Brush/, 'moveDown');
    await performAction(/^Brush/, 'activate');

    const { windows, strokes } = await saveEdits(account);
    expect(windows[0].corners[0]).toEqual([0.29, 0.2]);
    expect(strokes).toMatchObject([{ mode: 'keep', points: [[0.5, 0.53]] }]);
  });

  test('adds a window and switches another off', async () => {
    const { account } = await openEditor();

    await press('Add a window');
    await press('Window 1', 'radio');
    await press('Switch off');

    expect((await saveEdits(account)).windows).toMatchObject([
      { corners: DETECTED_CORNERS, isEnabled: false },
      { isEnabled: true }
    ]);
  });

  test('cannot be saved once the last window is removed', async () => {
    await openEditor();

    await press('Remove');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Add or switch on a window to save.')).toBeOnTheScreen();
  });

  test('moves the floor line with a drag and with its buttons', async () => {
    const { account } = await openEditor();
    await press('Floor', 'radio');
    await screen.findByText(/^Drag the line/);

    await dragThrough([[0.5, 0.75], [0.5, 0.8]]);
    await press('Raise');

    expect((await saveEdits(account)).floorPoint[1]).toBeCloseTo(0.79, 3);
  });

  test('shows a saved width again as it was typed', async () => {
    const { account } = await openEditor();
    await press('Width');
    await press('Centimeters', 'radio');
    await fillField(WIDTH_LABEL, '120,5');
    await press('Done');
    const { windows } = await saveEdits(account);

    await enterEditor('Adjust');

    expect(windows[0].width).toEqual({ value: 120.5, unit: 'cm' });
    expect(screen.getByText('120.5 cm')).toBeOnTheScreen();
  });

  test('explains an impossible width and keeps the text', async () => {
    await openEditor();
    await press('Width');

    await fillField(WIDTH_LABEL, '4 in');
    await press('Done');

    expect(await screen.findByText('Enter a width between 8 and 400 inches.')).toBeOnTheScreen();
    expect(screen.getByLabelText(WIDTH_LABEL)).toHaveDisplayValue('4 in');
  });

  test('undoes only the last stroke', async () => {
    const { account } = await openEditor();
    await press('Furniture', 'radio');
    await dragThrough([[0.2, 0.8], [0.4, 0.8]]);
    await press('Cover', 'radio');
    await dragThrough([[0.6, 0.8]]);
    await dragThrough([[0.9, 0.9]]);

    await press('Undo');

    expect((await saveEdits(account)).strokes).toMatchObject([
      { mode: 'keep', points: [[0.2, 0.8], [0.4, 0.8]] },
      { mode: 'cover', points: [[0.6, 0.8]] }
    ]);
  });

  test('marks an old curtain for removal', async () => {
    const { account } = await openEditor();
    await press('Curtains', 'radio');

    await dragThrough([[0.25, 0.3], [0.25, 0.6]]);

    expect((await saveEdits(account)).strokes).toMatchObject([{ mode: 'remove' }]);
  });

  test('leads to a Review that shows what will be taken down', async () => {
    const { account } = await openEditor();
    await press('Curtains', 'radio');
    await dragThrough([[0.25, 0.3], [0.25, 0.6]]);

    await saveEdits(account);

    expect(await screen.findByLabelText('What will be taken down')).toBeOnTheScreen();
  });

  test('resets saved edits to the detection', async () => {
    const { account } = await openEditor();
    await press('Add a window');
    await saveEdits(account);
    await enterEditor('Adjust');

    await press(/^Reset/);

    expect((await saveEdits(account)).windows).toMatchObject([{ corners: DETECTED_CORNERS }]);
  });

  test('asks before it discards unsaved edits', async () => {
    const { services } = await openEditor();
    await press('Add a window');
    services.dialogs.confirm.mockResolvedValueOnce(false);

    await press('Back');
    expect(screen.getByRole('radio', { name: 'Window 2' })).toBeOnTheScreen();
    await press('Back');

    expect(await screen.findByText('Window found')).toBeOnTheScreen();
  });

  test('keeps the edits when saving fails', async () => {
    const { account } = await openEditor();
    await press('Add a window');
    const { restore } = failRequests(`PATCH ${getProjectPath()}`);

    await press('Save');
    await screen.findByText(/^We can’t reach Pleatwise/);
    restore();

    expect((await saveEdits(account)).windows).toHaveLength(2);
  });

  test('says why it cannot save offline', async () => {
    const { services } = await openEditor();

    await setOnline(services, false);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Connect to the internet to save.')).toBeOnTheScreen();
  });
});
