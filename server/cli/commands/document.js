import { defineCommand, printResult, withContext, WORKSPACE_OPTION } from '../run.js';

const lineOf = ({ id, status, issuedOn, fileName }) =>
  `${id}  ${status.padEnd(10)}  ${(issuedOn ?? '').padEnd(10)}  ${fileName}`;

export default (program) => {
  defineCommand(program, 'document list <sku-code>', "List every version of a SKU's documents")
    .requiredOption(...WORKSPACE_OPTION)
    .action(async (code, options) => {
      const { listDocuments } = await import('../../documents/sku-documents.js');
      const items = await withContext((context) => listDocuments(context, options.workspace, code));
      printResult(options, { items }, items.map(lineOf).join('\n') || `${code} has no documents.`);
    });

  defineCommand(
    program,
    'document withdraw <id>',
    'Stop serving a version filed by mistake, but keep it listed',
  ).action(async (id, options) => {
    const { withdrawDocument } = await import('../../documents/withdraw.js');
    const restored = await withContext((context) => withdrawDocument(context, id));
    const lines = restored.map((row) => `Version ${row.version} (${row.id}) is current again.`);
    printResult(
      options,
      { id, status: 'withdrawn', currentAgain: restored.map((row) => row.id) },
      [`${id} is withdrawn.`, ...lines].join('\n'),
    );
  });
};
