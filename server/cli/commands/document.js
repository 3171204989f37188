import { defineCommand, printResult, withContext, WORKSPACE_OPTION } from '../run.js';

const lineOf = ({ id, standing, issuedOn, fileName }) =>
  `${id}  ${standing.padEnd(10)}  ${(issuedOn ?? '').padEnd(10)}  ${fileName}`;

export default (program) => {
  defineCommand(program, 'document list <sku-code>', "List every version of a SKU's documents")
    .requiredOption(...WORKSPACE_OPTION)
    .action(async (code, options) => {
      const { listDocuments } = await import('../../core/skus/detail.js');
      const items = await withContext((context) => listDocuments(context, options.workspace, code));
      printResult(options, { items }, items.map(lineOf).join('\n') || `${code} has no documents.`);
    });

  defineCommand(
    program,
    'document withdraw <id>',
    'Stop serving a version filed by mistake, but keep it listed',
  ).action(async (id, options) => {
    const { withdrawDocument } = await import('../../core/evidence/withdraw.js');
    const restored = await withContext((context) => withdrawDocument(context, id));
    const lines = restored.map(({ id, version, validUntil }) =>
      [
        `Version ${version} (${id}) is the latest again.`,
        validUntil && `Its last day is ${validUntil}.`,
      ]
        .filter(Boolean)
        .join(' '),
    );
    printResult(
      options,
      { id, status: 'withdrawn', currentAgain: restored.map((row) => row.id) },
      [`${id} is withdrawn.`, ...lines].join('\n'),
    );
  });
};
