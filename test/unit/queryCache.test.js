import {
  persistQueryClientRestore,
  persistQueryClientSave
} from '@tanstack/react-query-persist-client';

import { createQueryClient, persistOptions } from '../../network/queryClient';

async function saveAndRestore(queryClient) {
  await persistQueryClientSave({ queryClient, ...persistOptions });
  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ queryClient: restoredClient, ...persistOptions });
  return restoredClient;
}

test('only the first five pages of a list are stored', async () => {
  const queryClient = createQueryClient();
  const pageParams = [0, 1, 2, 3, 4, 5, 6];
  queryClient.setQueryData(['list'], { pages: pageParams.map(() => ({ items: [] })), pageParams });

  const { pages, pageParams: restoredParams } = (await saveAndRestore(queryClient)).getQueryData([
    'list'
  ]);

  expect(pages).toHaveLength(5);
  expect(restoredParams).toEqual([0, 1, 2, 3, 4]);
});

test('the last successful data is stored after a failed refetch', async () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['me'], { quotaBalance: 5 });
  const queryFn = () => Promise.reject(new Error('unreachable'));
  await queryClient.prefetchQuery({ queryKey: ['me'], queryFn, staleTime: 0 });

  expect((await saveAndRestore(queryClient)).getQueryState(['me'])).toMatchObject({
    status: 'success',
    data: { quotaBalance: 5 }
  });
});
