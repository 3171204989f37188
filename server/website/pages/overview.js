import { prepareSearch } from '../../core/skus/search.js';
import { levelOf } from '../../core/workspaces.js';
import { nextStep } from '../../next-step/plan.js';
import { TABLES } from '../uploads/kinds.js';
import { listUploads } from '../uploads/rows.js';
import { skuLists } from '../waiting.js';

async function uploadsWaiting(context, { workspaceId, may, t, path }) {
  const kinds = ['documents', ...(may('editRecords') ? Object.keys(TABLES) : [])];
  return (await listUploads(context, workspaceId, kinds))
    .filter(({ state }) => state !== 'done')
    .map(({ id, kind, name, state }) => ({
      label: `${name} · ${t(`uploads.states.${state}`)}`,
      href: path(kind === 'documents' ? 'documents' : 'import', id),
    }));
}

export default function declare({ workspace: site }, context) {
  site.page('', async (visit) => {
    const { caller, workspace } = visit;
    // Whoever is on this website finishes the step here, even if the company has another.
    const config = { ...context.config, websiteUrl: null };
    const step = await nextStep({ ...context, config }, caller);
    prepareSearch(context, workspace);
    return {
      template: 'overview',
      title: workspace.name,
      level: levelOf(workspace),
      step,
      stepPath: step.websiteUrl?.slice(config.publicUrl.length),
      waiting: [
        ...step.advisories
          .filter(({ id }) => id === 'answers-to-review')
          .map(({ label }) => ({ label, href: visit.path('review') })),
        ...(await uploadsWaiting(context, visit)),
        ...skuLists(visit),
      ],
    };
  });
}
