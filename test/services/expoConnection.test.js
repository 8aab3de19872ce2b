import { openDatabaseAsync } from 'expo-sqlite';

import { connect } from '@/services/database/expoConnection';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('a failed query is finalized, and reports its own error, not the finalizing’s', async () => {
  const statement = {
    executeForRawResultAsync: jest.fn().mockRejectedValue(new Error('disk full')),
    finalizeAsync: jest.fn().mockRejectedValue(new Error('Error finalizing statement')),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  await expect((await connect('a.db')).query('select 1', [])).rejects.toThrow('disk full');
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
