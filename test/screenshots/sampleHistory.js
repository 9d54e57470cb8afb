const fs = require('node:fs');
const path = require('node:path');

const { expect } = require('../browser/support/app');
const { fetchItems, queuePreview } = require('../support/server');

const ROOM_DIRECTORY = path.join(__dirname, '..', '..', 'assets', 'sample-rooms');
const ROMAN = { treatment: 'roman', length: 'sill', openingState: 'half_open' };

const PROJECTS = [
  {
    fileName: 'bedroom.jpg',
    name: 'Lakeside house, guest bedroom',
    previews: [{ fabricIds: ['sage-stripe'], ...ROMAN, heading: 'relaxed' }, { heading: 'grommet' }]
  },
  { fileName: 'dining-room.jpg', previews: [{ fabricIds: ['ink-check'], heading: 'ripple_fold' }] },
  {
    fileName: 'living-room.jpg',
    name: 'Living room',
    previews: [{ fabricIds: ['harbor-velvet'] }]
  }
];

async function createProject({ api }, fileName, name) {
  const form = new FormData();
  form.append('file', new File([fs.readFileSync(path.join(ROOM_DIRECTORY, fileName))], fileName));
  const { photoKey } = (await api.post('/uploads', form)).data;
  return (await api.post('/projects', { photoKey, name })).data;
}

/** Adds four finished previews of the sample rooms to the History of `account`. */
async function createSampleHistory(account) {
  for (const { fileName, name, previews } of PROJECTS) {
    const project = await createProject(account, fileName, name);
    for (const choices of previews) await queuePreview(account, project.id, choices);
  }
  const isFinished = async () =>
    (await fetchItems(account, '/generations')).every(({ finishedAt }) => finishedAt !== null);
  await expect.poll(isFinished).toBe(true);
}

module.exports = { createSampleHistory };
