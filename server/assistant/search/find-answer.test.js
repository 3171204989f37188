import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { summariesIn } from '../summaries.js';
import { findAnswer } from './find-answer.js';

const ask = (question, language = 'en') =>
  findAnswer(question, { language, courseIds: new Set(), editions: [] });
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
