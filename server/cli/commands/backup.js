import { openStorage } from '../../platform/context.js';
import { commandConfig, defineCommand, printResult } from '../run.js';

// Neither command migrates first: a backup taken before an upgrade must leave the data as it is.
async function withStorage(work) {
  const storage = await openStorage(commandConfig());
  return work(storage).finally(storage.close);
}

export default (program) => {
  defineCommand(
    program,
    'backup <file>',
    'Write the database and its files to one file. The server can keep running',
  )
    .option('--despite-damage', 'leave out stored files that are missing or damaged')
    .action(async (file, options) => {
      const { backUp } = await import('../../backup/back-up.js');
      const result = await withStorage((storage) => backUp(storage, file, options));
      for (const fileKey of result.damaged)
        console.error(`Left out, as missing or damaged: ${fileKey}`);
      printResult(
        options,
        result,
        `Backed up ${result.rows} rows and ${result.files} files to ${file}.`,
      );
    });

  defineCommand(program, 'restore <file>', 'Check a backup, and load it into empty storage').action(
    async (file, options) => {
      const { openBackup } = await import('../../backup/open-backup.js');
      const { restore } = await import('../../backup/restore.js');
      const backup = await openBackup(file);
      const result = await withStorage((storage) => restore(storage, backup)).finally(backup.close);
      printResult(options, result, `Restored ${result.rows} rows and ${result.files} files.`);
    },
  );
};
