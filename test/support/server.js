const http = require('node:http');

// The React Native build of axios has no HTTP adapter.
const axios = require('axios/dist/node/axios.cjs');

// The server may close an idle connection while a slow render blocks this process.
const httpAgent = new http.Agent({ keepAlive: false });

function sendHttpRequest(config) {
  return axios.getAdapter('http')({ ...config, httpAgent, proxy: false });
}

function createClient(headers) {
  const baseURL = process.env.TEST_API_URL;
  return axios.create({ baseURL, headers, adapter: sendHttpRequest });
}

/** Creates a verified account: `{ id, email, password, token, api }`, where `api` acts as it. */
async function createAccount({ balance = 5, generationCount = 0 } = {}) {
  const { data: account } = await createClient().post('/dev/users', { balance, generationCount });
  return { ...account, api: createClient({ Authorization: `Bearer ${account.token}` }) };
}

/** `mode` is 'real', or one of the fake generator's modes in server/dev/fake_generator.py. */
async function setGeneratorMode(mode) {
  await createClient().put('/dev/generator', { mode });
}

async function fetchBalance(account) {
  return (await account.api.get('/me')).data.quotaBalance;
}

async function fetchItems(account, path) {
  return (await account.api.get(path)).data.items;
}

function createEmail() {
  return `new-${crypto.randomUUID().slice(0, 8)}@example.com`;
}

/** The codes that were e-mailed to `email`, newest first. A worker sends them, so poll. */
async function fetchCodes(email) {
  const { data: mails } = await createClient().get('/dev/inbox', { params: { to: email } });
  return mails.map(({ code }) => code);
}

/** Queues a preview as another phone would. `choices` replace fields of the request. */
async function queuePreview(account, projectId, choices) {
  const style = { treatment: 'drapery', heading: 'pinch_pleat', mount: 'outside', length: 'floor' };
  const request = { projectId, fabricIds: ['oat-linen'], ...style, variants: 1, ...choices };
  await account.api.post('/generations', request);
}

/** Credits a pack to `account` as another phone would, and resolves to the payment. */
async function buyPack(account, productId, verifierOptions) {
  const token = {
    transactionId: crypto.randomUUID(),
    accountToken: account.id,
    ...verifierOptions
  };
  const receipt = { store: 'app_store', productId, token: JSON.stringify(token) };
  return (await account.api.post('/purchases/verify', receipt)).data;
}

async function refundPayment({ store, storeTransactionId }) {
  await createClient().post('/dev/store-refunds', { store, transactionId: storeTransactionId });
}

module.exports = {
  buyPack,
  createAccount,
  createClient,
  createEmail,
  fetchBalance,
  fetchCodes,
  fetchItems,
  queuePreview,
  refundPayment,
  sendHttpRequest,
  setGeneratorMode
};
