import { markedFileName } from '@packaging-tracker/rules/documents/sharing';

import { i18n } from '../../localization';
import { shareDialog } from '../../stores/share';
import { requests } from '../api/requests';
import { requestStore } from '../offline/requests';
import { checkWithServer, deliverFile, runShare } from './deliver';
import { CHECK_MS, sendDocument, unconfirmedNote } from './documents';

const MARKS = { pending: 'NOT-REVIEWED', rejected: 'REJECTED' };

const t = (key) => i18n.t(`share:${key}`);

export const answerFileOf = (request, fileKey) =>
  request?.answer?.files.find((file) => file.fileKey === fileKey);

/**
 * Shares a supplier's file that the device knows as no document. If it has become one meanwhile, it
 * goes as that document does. `how` is share or openElsewhere.
 */
export const shareAnswerFile = (shown, { request: known, confirmedAt, today, how }) =>
  runShare(async (run) => {
    const askedAt = Date.now();
    const wording = { title: t('checking'), fileName: shown.fileName };
    const confirmed = await checkWithServer(run, wording, (signal) =>
      requests.detail(known.id, { signal, timeout: CHECK_MS }),
    );
    if (confirmed) await requestStore(run.cache).put([confirmed], askedAt);
    const request = confirmed ?? known;
    const file = answerFileOf(request, shown.fileKey);
    if (file?.documentId) {
      const document = { ...file, id: file.documentId, skuId: request.skuId };
      return sendDocument(run, document, { today, how });
    }

    const status = file ? request.answer.review.status : 'rejected';
    const notes = [
      MARKS[status] && { name: status, tone: 'warning', message: t(`warnings.${status}`) },
      !confirmed && unconfirmedNote({ confirmedAt }),
    ].filter(Boolean);
    const fileName = markedFileName(shown.fileName, MARKS[status]);
    const agreed =
      notes.length === 0 ||
      (await shareDialog.ask({
        icon: 'alert-outline',
        tone: 'warning',
        title: t(`titles.${notes[0].name}`),
        fileName,
        notes,
        options: [{ value: true, title: t('shareAnyway') }],
      }));
    if (agreed) await deliverFile(run, { ...shown, fileName }, how);
  });
