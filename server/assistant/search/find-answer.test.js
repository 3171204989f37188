import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { LANGUAGES } from '@packaging-tracker/rules/languages';
import fc from 'fast-check';
import { summariesIn } from '../summaries.js';
import { findAnswer } from './find-answer.js';

const ask = (question, language = 'en', earlier) =>
  findAnswer(question, {
    language,
    courseIds: new Set(),
    editions: [],
    earlierSubject: earlier?.subject,
  });
const firstCited = async (question) => (await ask(question))?.citations[0].ref;

describe('finding an answer', () => {
  it("answers in the question's language, with titles in the reader's", async () => {
    const questions = {
      en: 'What is the limit for heavy metals?',
      de: 'Welcher Schwermetallgrenzwert gilt?',
      fr: 'Quelle est la limite pour le plomb ?',
      es: '¿Cuál es el límite de metales pesados?',
      it: 'Qual è il limite per i metalli pesanti?',
      nl: 'Hoeveel lood mag erin zitten?',
      pl: 'Jaki jest limit metali ciezkich?',
      pt: 'Qual é o limite de chumbo?',
    };
    for (const [language, question] of Object.entries(questions)) {
      const { text, citations } = await ask(question, 'fr');
      assert.equal(text, summariesIn(language).get('5').passages[1].text, language);
      assert.equal(citations[0].title, summariesIn('fr').get('5').title);
    }
  });

  it('knows everyday words, and a provision by its number', async () => {
    assert.equal(await firstCited('Are forever chemicals banned?'), '5');
    assert.equal(await firstCited('How much rPET do bottles need?'), '7');
    assert.equal(await firstCited('Do we need a digital product passport?'), 'Recital 70');
    assert.equal(await firstCited('Was steht in Anhang VIII?'), 'Annex VIII');
    assert.equal(await firstCited('What does Art. 24 say?'), '24');
  });

  it('declines prices, vendors, other laws and provisions that do not exist', async () => {
    const questions = [
      'Which lab is best for PFAS testing?',
      'What is the plastic packaging tax in Spain?',
      'What does Article 17 of the GDPR say?',
      'What does Article 99 say?',
      '???',
    ];
    for (const question of questions) assert.equal(await ask(question), null, question);
  });

  for (const [question, fact] of [
    ['Do glass bottles need recycled content?', 'The targets cover plastic only'],
    ['Does our supplier have to give us a declaration of conformity?', 'manufacturer draws up'],
    [
      'We sell on Amazon to Germany from Poland. Do we need a representative?',
      'must appoint an authorised representative for EPR there',
    ],
    ['Does the regulation apply to goods we export to the US?', 'placed on the EU market'],
    ['What changes on 12 August 2026?', 'declaration of conformity apply from that day'],
    ['hevy metals limit', '100 mg/kg'],
    ['What is the highest lead level allowed?', '100 mg/kg'],
    ['We import from Japan. Do we need a declaration of conformity?', 'copy of the declaration'],
    ['Is pallet wrap exempt from the re-use targets?', 'Delegated Decision (EU) 2026/429'],
  ]) {
    it(`answers "${question}" with the fact asked for`, async () => {
      const answer = await ask(question);
      assert.ok(answer?.text.includes(fact), answer?.heading);
    });
  }

  it('declines a question that only shares words with a passage', async () => {
    const questions = [
      'Is black plastic banned?',
      'What is the fine for speeding?',
      'What is my compliance level?',
      'when does that start?',
    ];
    for (const question of questions) assert.equal(await ask(question), null, question);
  });

  it('treats all countries outside the EU alike', async () => {
    for (const country of ['China', 'Japan', 'New Zealand', 'Kenya']) {
      assert.equal(await firstCited(`What must we check when buying from ${country}?`), '18');
    }
  });

  it('takes the subject of a follow-up from the answer before, and only then', async () => {
    const after = async (first, second) => (await ask(second, 'en', await ask(first)))?.heading;
    const DEPOSITS = 'La consigne est-elle obligatoire ?';
    assert.equal(
      await after(DEPOSITS, 'Et pour le vin ?'),
      summariesIn('fr').get('50').passages[1].heading,
    );
    assert.equal(
      await after('What is a DoC?', 'How long do we keep it?'),
      'How long to keep documents',
    );
    assert.equal(await after('What is a DoC?', 'What are the fines?'), 'Fines and other penalties');
    for (const question of [
      'Who won the match?',
      'How much does it cost?',
      'Is it exempt from tax?',
    ]) {
      assert.equal(await after('What is the limit on empty space?', question), undefined, question);
    }
  });

  it("has the app's example questions answered alike in every language", async () => {
    const answers = async (language) => {
      const file = `../../../mobile/localization/languages/${language}/assistant.json`;
      const { examples } = JSON.parse(readFileSync(new URL(file, import.meta.url)));
      const found = await Promise.all(Object.values(examples).map((one) => ask(one, language)));
      return found.map((answer) => answer?.citations[0].ref);
    };
    for (const language of LANGUAGES) {
      assert.deepEqual(await answers(language), ['5', '16', '15'], language);
    }
  });

  it('gives one to three citations or declines, whatever is typed', async () => {
    const word = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('article', '5', 'PFAS', 'Mehrweg', 'deposit', 'constructor', 'how much'),
    );
    const property = fc.asyncProperty(fc.array(word, { maxLength: 12 }), async (words) => {
      const answer = await ask(words.join(' '));
      return answer === null || (answer.citations.length >= 1 && answer.citations.length <= 3);
    });
    await fc.assert(property, { seed: 40, numRuns: 200 });
  });
});
