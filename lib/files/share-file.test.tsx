import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { removeSharedFiles, shareFile, sharePdf } from './share-file';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_FILE = {
  fileName: 'winter-review-results.csv',
  mimeType: 'text/csv',
  contents: 'Name\r\nZoë Ames',
};
const JSON_FILE = {
  fileName: 'peerlight-my-data.json',
  mimeType: 'application/json',
  contents: '{"name":"田中"}',
};
const PDF = { fileName: 'winter-review-results.pdf', html: '<h1>Results</h1>' };

const getPrintedFile = () => new File(Paths.cache, 'printed.pdf');
const getSharedFile = (callIndex = 0) => new File(jest.mocked(shareAsync).mock.calls[callIndex][0]);

/** The file as the share sheet found it while it was open. */
let receivedFile;
beforeEach(() => {
  jest.mocked(shareAsync).mockReset();
  jest.mocked(shareAsync).mockImplementation(async (uri, options) => {
    const file = new File(uri);
    receivedFile = { fileName: file.name, mimeType: options?.mimeType, contents: await file.text() };
  });
  jest.mocked(printToFileAsync).mockImplementation(async (options) => {
    getPrintedFile().create({ overwrite: true });
    getPrintedFile().write(`%PDF ${options?.html}`);
    return { uri: getPrintedFile().uri, numberOfPages: 1 };
  });
});

afterEach(() => jest.restoreAllMocks());

it.each([CSV_FILE, JSON_FILE])('gives the share sheet $fileName with its type and contents', async (file) => {
  await shareFile(file);

  expect(receivedFile).toEqual(file);
});

it('gives the share sheet the printed PDF under its name', async () => {
  await sharePdf(PDF);

  expect(receivedFile).toEqual({
    fileName: PDF.fileName,
    mimeType: 'application/pdf',
    contents: `%PDF ${PDF.html}`,
  });
});

it('leaves no copy of a PDF on iOS', async () => {
  await sharePdf(PDF);

  expect([getSharedFile().exists, getPrintedFile().exists]).toEqual([false, false]);
});

describe('on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('keeps the file for a receiver that reads it after the sheet has closed', async () => {
    await shareFile(JSON_FILE);

    expect(getSharedFile().exists).toBe(true);
  });

  it.each([
    ['the next share', () => shareFile(CSV_FILE)],
    ['removeSharedFiles', removeSharedFiles],
  ])('removes the file on %s', async (_, action) => {
    await shareFile(JSON_FILE);

    await action();

    expect(getSharedFile().exists).toBe(false);
  });

  it('removes the file when the sheet fails to open', async () => {
    jest.mocked(shareAsync).mockRejectedValue(new Error('No activity'));

    await expect(shareFile(JSON_FILE)).rejects.toThrow('No activity');

    expect(getSharedFile().exists).toBe(false);
  });
});
