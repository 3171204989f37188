import { i18n } from '../../localization';
import { shareDialog } from '../../stores/share';
import { toast } from '../../stores/toast';
import { ApiError } from '../api/errors';
import { links } from '../api/sharing';
import { shareLink } from '../device/linkSharing';
import { keys } from '../keys';
import { queryClient } from '../queries';
import { workspaceKey } from '../scope';
import { checkWithServer, runShare } from './deliver';
import { confidentialNotes } from './evidencePack';

const CHECK_MS = 3000;

const t = (key) => i18n.t(`links:${key}`);

/** Shares a link's address as the server has it now, since it may have been changed or revoked. */
export const shareCustomerLink = (shown) =>
  runShare(async (run) => {
    const current = await checkWithServer(run, { title: t('checking') }, (signal) =>
      links.list({ signal, timeout: CHECK_MS }),
    );
    if (current) queryClient.setQueryData(workspaceKey(...keys.links), current);
    const link = current ? current.find(({ id }) => id === shown.id) : shown;
    if (!link?.url) throw new ApiError({ message: t('ended') });

    const notes = confidentialNotes(link.kinds.filter((kind) => kind === 'dossier'));
    if (!current) notes.push({ name: 'unchecked', tone: 'warning', message: t('unchecked') });
    const options = [{ value: true, title: i18n.t('share:shareAnyway') }];
    const question = { icon: 'link-variant', title: t('question'), notes, options };
    if (notes.length > 0 && !(await shareDialog.ask(question))) return;
    await shareDialog.close();
    if ((await shareLink(link.url)) === 'copied') toast.success(i18n.t('requests:link.copied'));
  });
