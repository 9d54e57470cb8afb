const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;

process.env.TEST_API_URL = JSON.parse(process.env.TEST_API_URLS)[workerIndex];
