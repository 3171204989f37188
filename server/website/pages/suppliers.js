import { LANGUAGE_NAMES } from '@packaging-tracker/rules/languages';
import { mergeSuppliers } from '../../core/merge-suppliers.js';
import { allSuppliers, requireSupplier } from '../../core/suppliers.js';
import { groupBy } from '../../platform/db/helpers.js';
import { suggestedContacts } from '../../requests/suggested-contacts.js';
import { changeContact } from '../../suppliers/contacts.js';
import { listSuppliers } from '../../suppliers/overview.js';

const action = 'editRecords';

export default function declare({ workspace: site }, context) {
  const { db } = context;

  /** Gives each supplier the `suggested` contacts that differ from the one that it has. */
  async function withSuggestions(workspaceId, suppliers) {
    const named = await suggestedContacts(
      db,
      workspaceId,
      suppliers.map(({ id }) => id),
    );
    return suppliers.map((supplier) => {
      const byAddress = groupBy(named.get(supplier.id) ?? [], ({ email }) => email.toLowerCase());
      byAddress.delete(supplier.contactEmail?.toLowerCase());
      return { ...supplier, suggested: Array.from(byAddress.values(), ([latest]) => latest) };
    });
  }

  site.page('/suppliers', async ({ t, workspaceId, query }) => {
    const wanted = {
      search: query.text('q').slice(0, 200),
      cursor: query.text('cursor'),
      limit: 50,
    };
    const list = await listSuppliers(context, workspaceId, wanted);
    const items = await withSuggestions(workspaceId, list.items);
    return { template: 'suppliers', title: t('suppliers.title'), ...list, items };
  });

  async function page({ workspaceId, params }) {
    const [supplier] = await withSuggestions(workspaceId, [
      await requireSupplier(db, workspaceId, params.id),
    ]);
    const others = (await allSuppliers(db, workspaceId)).filter(({ id }) => id !== supplier.id);
    return {
      ...{ template: 'supplier', title: supplier.name, supplier },
      others: others.map(({ name }) => name).sort((a, b) => a.localeCompare(b)),
      languageOptions: [['', '—'], ...Object.entries(LANGUAGE_NAMES)],
    };
  }
  site.page('/suppliers/:id', page);

  async function saveContact({ workspaceId, params, form, path }) {
    const { id, name } = await requireSupplier(db, workspaceId, params.id);
    const contactEmail = form.text('contactEmail') || null;
    const language = form.has('language') ? form.text('language') || null : undefined;
    await changeContact(context, workspaceId, id, { contactEmail, language });
    return {
      to: path('suppliers', id),
      done: 'contactChanged',
      subject: `${name}: ${contactEmail ?? '—'}`,
    };
  }
  site.form('/suppliers/:id/contact', saveContact, { action, page });
  site.form('/suppliers/:id/take-suggestion', saveContact, { action, page });

  site.form(
    '/suppliers/:id/merge',
    async ({ workspaceId, params, form, path }) => {
      const { name: from } = await requireSupplier(db, workspaceId, params.id);
      const into = form.text('into');
      await mergeSuppliers(context, workspaceId, { from, into });
      return { to: path('suppliers'), done: 'merged', subject: `${from} → ${into}` };
    },
    { action, page },
  );
}
