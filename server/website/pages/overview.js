import { levelOf } from '../../core/workspaces.js';
import { nextStep } from '../../next-step/plan.js';

export default function declare({ workspace: site }, context) {
  site.page('', async ({ caller, workspace }) => {
    // Whoever is on this website finishes the step here, even if the company has another.
    const config = { ...context.config, websiteUrl: null };
    const step = await nextStep({ ...context, config }, caller);
    return {
      template: 'overview',
      title: workspace.name,
      level: levelOf(workspace),
      step,
      stepPath: step.websiteUrl?.slice(config.publicUrl.length),
      waiting: [],
    };
  });
}
