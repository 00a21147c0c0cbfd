import { shareAsync } from 'expo-sharing';

import { shareJsonFile } from '../../src/services/sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a file with the JSON type of each platform', async () => {
  await shareJsonFile('file:///cache/data.json');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/data.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});
