import { i18n } from '../../localization';
import { formatsFor } from '../../localization/formats';
import { shareDialog } from '../../stores/share';
import { ApiError } from '../api/errors';
import { reports } from '../api/reports';
import { keys } from '../keys';
import { earlierEdition } from '../offline/editions';
import { queryClient } from '../queries';
import { workspaceKey } from '../scope';
import { checkWithServer, deliverFile, runShare } from './deliver';

// Long enough for the server to remake the reports of a large portfolio.
const CHECK_MS = 30_000;

const t = (key, values) => i18n.t(`reports:${key}`, values);

/** What a reader of this report could wrongly take for granted, as `{ name, tone, message }`. */
export const reportWarnings = ({ partial, omittedCount }) =>
  [
    partial && { name: 'partial', message: t('warnings.partial') },
    omittedCount > 0 && {
      name: 'omitted',
      message: t('warnings.omitted', { number: formatsFor().number(omittedCount) }),
    },
  ]
    .filter(Boolean)
    .map((warning) => ({ ...warning, tone: 'warning' }));

/**
 * Shares the report, or the file that `fileOf` picks from it, as the server has it now. The device's
 * copy goes only after a question.
 */
export const shareReport = (shown, { fileOf = (report) => report, how } = {}) =>
  runShare(async (run) => {
    const key = workspaceKey(...keys.reports);
    const current = await checkWithServer(run, { title: t('checking') }, (signal) =>
      reports.list({ signal, timeout: CHECK_MS }),
    );
    if (current) queryClient.setQueryData(key, current);
    const earlier = current ? null : await earlierEdition(run.cache, shown);
    const report = current
      ? current.find(({ market }) => market === shown.market)
      : (earlier ?? shown);
    const file = report && fileOf(report);
    if (!file) throw new ApiError({ message: t('gone') });

    const notes = reportWarnings(report);
    if (!current) {
      const name = earlier ? 'earlier' : 'unchecked';
      const message = t(`warnings.${name}`, { date: formatsFor().moment(report.generatedAt) });
      notes.unshift({ name, tone: 'warning', message });
    }
    const question = {
      icon: 'alert-outline',
      tone: 'warning',
      title: t(current ? 'shareIncomplete' : 'shareUnchecked'),
      fileName: file.fileName,
      notes,
      options: [{ value: true, title: i18n.t('share:shareAnyway') }],
    };
    if (notes.length === 0 || (await shareDialog.ask(question))) await deliverFile(run, file, how);
  });
