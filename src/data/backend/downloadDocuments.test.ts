import { initializeApp } from 'firebase/app';

import { downloadDocuments } from './downloadDocuments';

const TIME = '2027-03-08T12:00:00Z';
const LOG_ELEMENT = {
  document: {
    name: 'projects/demo-test/databases/(default)/documents/doseLogs/log-1',
    fields: { version: { integerValue: '7' } },
    createTime: TIME,
    updateTime: TIME,
  },
};
const ERROR_ELEMENT = { error: { code: 503, status: 'UNAVAILABLE' } };
const app = initializeApp({ projectId: 'demo-test' });

/** Answers the query with status 200 and `elements`, and its count with `count`. */
function mockServer(elements: object[], count: number) {
  const countElement = { result: { aggregateFields: { aggregate_0: { integerValue: String(count) } } } };
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url) => Response.json(String(url).includes(':runQuery') ? elements : [countElement]));
}

afterEach(() => jest.restoreAllMocks());

it('returns the documents of a complete response', async () => {
  mockServer([LOG_ELEMENT], 1);

  expect(await downloadDocuments(app, { collection: 'doseLogs', filters: [] })).toEqual([{ version: 7 }]);
});

it('rejects a response that an error cut short', async () => {
  mockServer([LOG_ELEMENT, ERROR_ELEMENT], 2);

  await expect(downloadDocuments(app, { collection: 'doseLogs', filters: [] })).rejects.toThrow('received 1');
});
