import { fileURLToPath } from 'node:url';
import { Eta } from 'eta';

const templates = new Eta({ views: fileURLToPath(new URL('.', import.meta.url)), cache: true });

export const oneLine = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

function asText(block) {
  if (block.list) return block.list.map((item) => `- ${oneLine(item)}`).join('\n');
  if (block.quote) return block.quote.replace(/^/gm, '> ');
  if (block.url) return `${block.label}:\n${block.url}`;
  return oneLine(block.text ?? block.note);
}

/**
 * Writes one letter as text and as HTML. A block is `{text}`, `{note}`, `{quote}`, `{list}` or
 * `{url, label, quiet?}`, and falsy blocks are left out. Only a quote keeps its line breaks.
 */
export function renderLetter({ language, subject, blocks }) {
  const letter = { language, subject: oneLine(subject), blocks: blocks.filter(Boolean) };
  return {
    subject: letter.subject,
    text: `${letter.blocks.map(asText).join('\n\n')}\n`,
    html: templates.render('./letter', letter),
  };
}
