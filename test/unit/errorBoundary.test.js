import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';

import { ErrorBoundary } from '../../components/ErrorBoundary';

test('a render error is reported, and the button mounts the content again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const error = new Error('render failed');
  const onError = jest.fn();
  const Content = jest.fn(() => {
    throw error;
  });
  await render(
    <ErrorBoundary onError={onError} onReset={jest.fn()}>
      <Content />
    </ErrorBoundary>
  );
  expect(onError).toHaveBeenCalledWith(error);

  Content.mockImplementation(() => <Text>Home</Text>);
  await userEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(screen.getByText('Home')).toBeOnTheScreen();
});
