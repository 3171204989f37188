import { LANGUAGES } from '@packaging-tracker/rules/languages';
import { Option } from 'commander';
import { defineCommand, printResult, withContext } from '../run.js';

export default (program) => {
  defineCommand(program, 'import law <file>', "Load the regulation's official text (EUR-Lex XHTML)")
    .addOption(new Option('--lang <code>', "the text's language").choices(LANGUAGES).default('en'))
    .action(async (file, options) => {
      const { importLaw } = await import('../../assistant/law/import-law.js');
      const counts = await withContext((context) => importLaw(context, file, options.lang));
      const { articles, annexes, recitals } = counts;
      printResult(
        options,
        counts,
        `Imported ${articles} articles, ${annexes} annexes and ${recitals} recitals.`,
      );
    });
};
