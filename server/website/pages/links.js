import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';
import { LINK_LIMITS } from '@packaging-tracker/rules/documents/links';
import { LANGUAGE_NAMES } from '@packaging-tracker/rules/languages';
import { listLinks, requireLink, showLink } from '../../links/listing.js';
import { createLink, renewLinkAddress, revokeLink, updateLink } from '../../links/manage.js';
import { linkedSkus } from '../../links/offered.js';

const action = 'editRecords';

const CHOICES = {
  kinds: DOCUMENT_KINDS,
  limits: LINK_LIMITS,
  languageOptions: Object.entries(LANGUAGE_NAMES),
};

const fieldsIn = (form) => ({
  name: form.text('name'),
  skuCodes: form.raw('skuCodes').split(/[\r\n\t]+/),
  kinds: form.list('kinds'),
  expiresOn: form.text('expiresOn') || undefined,
  contactEmail: form.text('contactEmail'),
  language: form.text('language'),
});

export default function declare({ workspace: site }, context) {
  const listPage = async ({ t, workspaceId, query, language }) => ({
    ...{ template: 'links', title: t('links.title'), ...CHOICES },
    ...(await listLinks(context, workspaceId, { cursor: query.text('cursor'), limit: 25 })),
    link: { skuCodes: query.list('sku'), kinds: ['doc'], language },
  });
  site.page('/links', listPage, { action });
  site.form(
    '/links',
    async ({ form, workspaceId, user, path }) => {
      const link = await createLink(context, fieldsIn(form), { workspaceId, authorId: user.id });
      return { to: path('links', link.id), done: 'linkMade', subject: link.name };
    },
    { action, page: listPage },
  );

  async function page({ params, workspaceId, workspace }) {
    const link = await showLink(context, params.id, { workspaceId });
    const stored = await requireLink(context.db, params.id, workspaceId);
    const skus = link.state === 'active' ? await linkedSkus(context, workspace, stored) : [];
    const codesOf = (isMeant) =>
      skus
        .filter(isMeant)
        .map(({ code }) => code)
        .join(', ');
    return {
      ...{ template: 'link', title: link.name, link, ...CHOICES },
      beyondLimit: codesOf((sku) => sku.beyondLimit),
      withoutDocuments: codesOf((sku) => sku.offers.length === 0),
    };
  }
  site.page('/links/:id', page, { action });

  function change(name, done, operate) {
    async function act({ params: { id }, form, workspaceId, path }) {
      const link = await operate(id, { workspaceId }, form);
      return { to: path('links', id), done, subject: link.name };
    }
    site.form(`/links/:id/${name}`, act, { action, page });
  }
  change('change', 'linkChanged', (id, scope, form) =>
    updateLink(context, id, fieldsIn(form), scope),
  );
  change('renew', 'linkRenewed', (id, scope) => renewLinkAddress(context, id, scope));
  change('revoke', 'linkRevoked', (id, scope) => revokeLink(context, id, scope));
}
