import { tableRow } from '@packaging-tracker/rules/articles';
import { DomHandler, DomUtils, Parser } from 'htmlparser2';
import { InputError } from '../../platform/errors.js';

const { findAll, findOne, isTag } = DomUtils;

const MOST_NESTING = 100;
const MOST_COLUMNS = 20;
const PART_ID = /^(art|anx|rct)_(\d+|[IVX]+)$/;
const REF_PREFIX = { art: '', anx: 'Annex ', rct: 'Recital ' };
const RAISED_DIGITS = { 2: '²', 3: '³' };

const hasClass = (node, name) => node.attribs?.class?.split(' ').includes(name);
const childTags = (node) => node.children.filter(isTag);

function rawText(node) {
  if (!isTag(node)) return node.type === 'text' ? node.data : '';
  if (node.attribs.id?.startsWith('ntc')) return ''; // A footnote's call.
  const text = node.children.map(rawText).join('');
  if (hasClass(node, 'oj-super')) return RAISED_DIGITS[text] ?? text;
  return ['p', 'br', 'td'].includes(node.name) ? ` ${text} ` : text;
}

const textOf = (node) =>
  (node ? rawText(node) : '')
    .normalize()
    .replace(/\s+/g, ' ')
    .replace(/ ([,.;])(?= |$)/g, '$1')
    .trim();

const rowsOf = (table) =>
  childTags(table).flatMap((child) => {
    if (child.name === 'tr') return [childTags(child)];
    return child.name === 'tbody' ? rowsOf(child) : [];
  });

/** One line a row. A cell that spans rows is repeated, and one that spans columns is padded. */
function tableLines(table) {
  const spanning = [];
  return rowsOf(table).map((cells) => {
    const texts = [];
    for (let column = 0; cells.length > 0 || column < spanning.length;) {
      if (!(spanning[column]?.rows > 0)) {
        const cell = cells.shift();
        const { rowspan = 1, colspan = 1 } = cell?.attribs ?? {};
        spanning[column] = { text: textOf(cell), rows: Number(rowspan), width: Number(colspan) };
      }
      spanning[column].rows -= 1;
      const width = Math.min(Math.max(Math.trunc(spanning[column].width) || 1, 1), MOST_COLUMNS);
      texts.push(spanning[column].text.replaceAll('|', '¦'), ...Array(width - 1).fill(''));
      column += width;
    }
    return tableRow(texts);
  });
}

/** Lettered points are laid out as tables: the letter in one cell and its words in the last. */
function pointLines(cells) {
  const [first = '', ...rest] = cells.slice(-1).flatMap(linesOf);
  const opening = [...cells.slice(0, -1).map(textOf), first.trim()].join(' ').trim();
  return [opening, ...rest].map((line) => `\t${line}`);
}

/** A node's paragraphs, with a tab for each level of nesting. */
function linesOf(node) {
  if (hasClass(node, 'oj-table') && node.name === 'table') return tableLines(node);
  if (node.name === 'table') return rowsOf(node).flatMap(pointLines);
  const inline = (child) => child.name === 'p' && child.attribs.style?.includes('inline');
  const holdsBlocks =
    isTag(node) && node.children.some((child) => /^(p|div|table)$/.test(child.name));
  if (!holdsBlocks) return [textOf(node)].filter(Boolean);
  const opening = node.children.filter(inline).map(textOf).join(' ');
  const lines = [opening, ...node.children.filter((child) => !inline(child)).flatMap(linesOf)];
  // A point's number, and the punctuation after a quotation, can each sit in a block of their own.
  return lines
    .filter(Boolean)
    .join('\n')
    .replace(/^(\d+\.)\n/, '$1 ')
    .replace(/\n([;.])$/gm, '$1')
    .split('\n');
}

function partOf(node) {
  const [, kind, number] = PART_ID.exec(node.attribs.id);
  const ref = REF_PREFIX[kind] + number;
  if (kind === 'rct') {
    const text = linesOf(node).join('\n').replaceAll(/^\t/gm, '');
    return { ref, title: '', text };
  }
  // Articles and annexes open with their number and then their title, whatever its class.
  const [, title, ...body] = childTags(node);
  return { ref, title: textOf(title), text: body.flatMap(linesOf).join('\n') };
}

class ShallowHandler extends DomHandler {
  onopentag(...tag) {
    if (this.tagStack.length > MOST_NESTING) {
      throw new InputError(`The markup is nested more than ${MOST_NESTING} deep.`);
    }
    super.onopentag(...tag);
  }
}

/** An act as EUR-Lex publishes it: `{ number, language, closed, texts: [{ ref, title, text }] }`. */
export function parseLaw(markup) {
  const handler = new ShallowHandler();
  new Parser(handler, { recognizeSelfClosing: true }).end(markup);
  const header = (name) => textOf(findOne((node) => hasClass(node, name), handler.dom));
  const parts = findAll((node) => PART_ID.test(node.attribs.id), handler.dom).map(partOf);
  return {
    number: header('oj-hd-uniq'),
    language: header('oj-hd-lg').toLowerCase(),
    closed: /<\/html>/i.test(markup),
    texts: [...new Map(parts.map((part) => [part.ref, part])).values()],
  };
}
