import { screen } from '@testing-library/react-native';

import { fillField, press, renderSignedInApp } from './app';
import { fetchItems } from './server';

/** Opens the request for `kindName`, 'Color schemes' or 'Room concept', from a stored preview. */
export async function openAdviceRequest(kindName, accountOptions) {
  const app = await renderSignedInApp({ generationCount: 1, ...accountOptions });
  await press(/Today/);
  await press(kindName);
  return app;
}

/** Creates the advice, and resolves to the app with the finished `generation`. */
export async function createAdvice(kindName) {
  const app = await openAdviceRequest(kindName);
  await press(`Create ${kindName.toLowerCase()}`);
  await screen.findByRole('button', { name: 'New direction' });
  const [generation] = await fetchItems(app.account, '/generations');
  return { ...app, generation };
}

export async function describeLook(text) {
  await press('In my own words', 'checkbox');
  await fillField('Describe the look', text);
}
