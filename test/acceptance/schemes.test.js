import { screen } from '@testing-library/react-native';

import { createAdvice } from '../support/adviceSteps';
import { press } from '../support/app';

test('9. tapping a scheme opens a new project with its fabrics preselected', async () => {
  const { generation } = await createAdvice('Color schemes');
  const scheme = generation.schemes[1];
  const names = scheme.fabricIds.map((id) => generation.fabrics.find((it) => it.id === id).name);

  await press(new RegExp(scheme.name));

  expect(await screen.findByLabelText('Step 1 of 4: Photo')).toBeOnTheScreen();
  expect(screen.getByText(names.join(', '))).toBeOnTheScreen();
  const [photoSource] = screen.getByLabelText('Your room photo').props.source;
  expect(photoSource.uri).toContain(generation.photoKey);

  await press('Continue');

  const selected = await screen.findAllByRole('button', { name: /^Remove / });
  expect(selected.map((dot) => dot.props.accessibilityLabel)).toEqual(
    names.map((name) => `Remove ${name}`)
  );
});
