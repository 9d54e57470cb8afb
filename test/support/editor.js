import { fireEvent, screen } from '@testing-library/react-native';

import { press } from './app';
import { useDraftStore } from '../../hooks/useDraftStore';

// The 800x600 photo fits this canvas at 400x300, inside a margin of 16.
const CANVAS_LAYOUT = { width: 432, height: 332 };

export const getProjectPath = () => `/projects/${useDraftStore.getState().projectId}`;

export async function enterEditor(buttonName) {
  await press(buttonName);
  await fireEvent(await screen.findByTestId('editor-canvas'), 'layout', {
    nativeEvent: { layout: CANVAS_LAYOUT }
  });
}

export async function saveEdits(account) {
  await press('Save');
  await screen.findByRole('button', { name: 'Generate' });
  return (await account.api.get(getProjectPath())).data.edits;
}
