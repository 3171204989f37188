const MOST_NOTES = 200;

const attachmentOf = ({ filename, content }) => ({ name: filename, bytes: content?.length ?? 0 });

// A pop-up repeats its note, and what a link or a field has there is its label for screen readers.
const isNote = ({ subtype, contentsObj }) =>
  Boolean(contentsObj?.str.trim()) && !['Popup', 'Link', 'Widget'].includes(subtype);

/** A PDF's `notes` and `attachments`, whether of the document or pinned to a page. */
export async function findExtras(pdf) {
  const attachments = Object.values((await pdf.getAttachments()) ?? {}).map(attachmentOf);
  const notes = [];
  for (let page = 1; page <= pdf.numPages; page += 1) {
    for (const annotation of await (await pdf.getPage(page)).getAnnotations()) {
      if (annotation.file) attachments.push(attachmentOf(annotation.file));
      else if (isNote(annotation) && notes.length < MOST_NOTES)
        notes.push({ page, author: annotation.titleObj?.str, text: annotation.contentsObj.str });
    }
  }
  const distinct = new Map(attachments.map((file) => [`${file.bytes} ${file.name}`, file]));
  return { notes, attachments: [...distinct.values()] };
}
