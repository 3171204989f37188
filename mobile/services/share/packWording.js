import { describeFlaw } from '@packaging-tracker/rules/documents/pack';
import { DOCUMENT_KINDS } from '@packaging-tracker/rules/documents/kinds';

import { i18n } from '../../localization';
import { formatsFor } from '../../localization/formats';

const t = (key, values) => i18n.t(`pack:${key}`, values);

export const kindName = (kind) => i18n.t(`documents:kinds.${kind}`);

export const describeKinds = (kinds) =>
  kinds.length === DOCUMENT_KINDS.length ? t('everyKind') : formatsFor().list(kinds.map(kindName));

export const flawText = (flaw) =>
  describeFlaw(flaw, { t: i18n.getFixedT(null, 'rules'), list: formatsFor().list });

/** Such as "Declaration of Conformity · Version 2 · DE". */
export const documentName = ({ title, component, version, language }) =>
  [title, component, i18n.t('documents:version', { version }), language?.toUpperCase()]
    .filter(Boolean)
    .join(' · ');

/** One of the changes that `changesSince` gives, as a sentence. */
export function describeChange({ change, flaw, ...document }) {
  if (change === 'archived') return t('changes.archived');
  if (flaw) return `${kindName(flaw.kind)}: ${flawText(flaw)}`;
  return t(`changes.${change}`, { document: documentName(document) });
}
