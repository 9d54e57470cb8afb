// The React Native build of axios has no HTTP adapter.
const axios = require('axios/dist/node/axios.cjs');

const httpAdapter = axios.getAdapter('http');

function createClient(headers) {
  const baseURL = process.env.TEST_API_URL;
  return axios.create({ baseURL, headers, adapter: httpAdapter, proxy: false });
}

/** Creates a verified account: `{ id, email, password, token, api }`, where `api` acts as it. */
async function createAccount({ balance = 5, generationCount = 0 } = {}) {
  const { data: account } = await createClient().post('/dev/users', { balance, generationCount });
  return { ...account, api: createClient({ Authorization: `Bearer ${account.token}` }) };
}

/** `mode` is 'real', or the fake generator's 'success', 'error', 'no_window' or 'hang'. */
async function setGeneratorMode(mode) {
  await createClient().put('/dev/generator', { mode });
}

async function fetchBalance(account) {
  return (await account.api.get('/me')).data.quotaBalance;
}

async function fetchItems(account, path) {
  return (await account.api.get(path)).data.items;
}

module.exports = {
  createAccount,
  createClient,
  fetchBalance,
  fetchItems,
  httpAdapter,
  setGeneratorMode
};
