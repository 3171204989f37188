import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import i18next from 'i18next';
import { addDays } from '../calendar.js';
import {
  actionPlan,
  assessPortfolio,
  brusselsDate,
  complianceBand,
  complianceLevel,
  createWording,
  describeNextStep,
  MESSAGES,
} from '../index.js';
import { EU_MARKETS } from '../markets.js';
import { RULES } from './ruleset.js';

const today = '2027-06-15';
const declaration = (partKey = null, status = 'current') => ({
  kind: 'substance',
  status,
  partKey,
});
const part = (partKey, missingFields = []) => ({
  id: partKey,
  partKey,
  name: partKey,
  missingFields,
});
const deadline = (days, id = `in-${days}`) => ({
  id,
  date: addDays(today, days),
  title: id,
  binds: 'all',
  article: '1',
});
const sku = (code, differences) => ({
  id: `id-${code}`,
  code,
  name: `Pack ${code}`,
  grade: 'A',
  markets: ['DE'],
  docState: 'issued',
  docValidUntil: null,
  foodContact: null,
  components: [],
  documents: [declaration()],
  ...differences,
});

const t = await i18next
  .createInstance()
  .init({ showSupportNotice: false, lng: 'en', resources: { en: { translation: MESSAGES.en } } });
const card = (skus, more) =>
  describeNextStep(assessPortfolio({ skus, today, ...more }), {
    wording: createWording('en', t),
    today,
  });
const order = (skus, more) =>
  actionPlan({ skus, today, ...more }).map((step) => step.subject.replace('id-', ''));

describe('the edges', () => {
  it('a DoC holds on its valid-until day and is expired the day after', () => {
    assert.equal(card([sku('A', { docValidUntil: today })]).ruleId, 'none');
    assert.equal(card([sku('A', { docValidUntil: addDays(today, -1) })]).ruleId, 'expired-doc');
    assert.equal(
      card([sku('A', { docState: 'draft', docValidUntil: '2020-01-01' })]).ruleId,
      'none',
    );
  });

  it('a deadline counts from day 30 to day 0', () => {
    const deadlines = [31, 30, 0, -1].map((days) => deadline(days));
    assert.deepEqual(order([], { deadlines }), ['in-0', 'in-30']);
    assert.deepEqual(order([], { deadlines: [deadline(3, 'z'), deadline(3, 'a')] }), ['z', 'a']);
  });

  it('the day turns at midnight in Brussels, in summer and in winter', () => {
    assert.equal(brusselsDate('2027-06-14T21:59:59Z'), '2027-06-14');
    assert.equal(brusselsDate('2027-06-14T22:00:00Z'), '2027-06-15');
    assert.equal(brusselsDate('2027-12-31T22:59:59Z'), '2027-12-31');
    assert.equal(brusselsDate('2027-12-31T23:00:00Z'), '2028-01-01');
  });

  it('bands change at 50 and 80, and no SKUs have no level', () => {
    const bands = [49, 50, 79, 80].map((count) => complianceBand(complianceLevel(count, 100)));
    assert.deepEqual(bands, ['low', 'medium', 'medium', 'high']);
    assert.equal(complianceBand(complianceLevel(0, 0)), null);
    assert.equal(card([]).title, 'Nothing due');
    assert.equal(card([]).allClear, false);
  });

  it('NR counts only in the EU-27, and no grade is not NR', () => {
    assert.equal(
      card([sku('A', { grade: 'NR', markets: ['GB', 'CH', 'NO'] }), sku('B', { grade: null })])
        .ruleId,
      'none',
    );
    assert.match(
      card([sku('A', { grade: 'NR', markets: ['GB', 'GR'] })]).reason,
      /EU markets: Greece\./,
    );
  });

  it('declarations must cover the whole pack or every part', () => {
    const components = [part('cap'), part('jar')];
    const ruleWith = (documents) => card([sku('A', { components, documents })]).ruleId;
    assert.equal(ruleWith([declaration('cap'), declaration('jar')]), 'none');
    assert.equal(ruleWith([declaration('cap')]), 'missing-substance-declaration');
    assert.equal(ruleWith([declaration(null, 'withdrawn')]), 'missing-substance-declaration');
    assert.equal(card([sku('A', { documents: [] })]).ruleId, 'missing-substance-declaration');
  });
});

describe('first among equals', () => {
  it('longest expired, then most EU markets, then the code', () => {
    const expired = (code, docValidUntil, markets = ['DE']) =>
      sku(code, { docState: 'expired', docValidUntil, markets });
    const skus = [
      expired('A', null),
      expired('C', '2027-01-01'),
      expired('B', '2027-01-01', ['DE', 'GB', 'CH']),
      expired('D', '2027-01-01', ['DE', 'FR']),
      expired('E', '2026-12-31'),
    ];
    assert.deepEqual(order(skus), ['E', 'D', 'B', 'C', 'A']);
  });

  it('food contact before more markets', () => {
    const skus = [
      sku('A', { documents: [], markets: ['DE', 'FR'] }),
      sku('B', { documents: [], foodContact: true }),
    ];
    assert.deepEqual(order(skus), ['B', 'A']);
  });

  it('answers to review, then parts by the SKUs they hold back, then those waiting', () => {
    const using = (code, ...keys) =>
      sku(code, { components: keys.map((key) => part(key, ['pfas'])) });
    const skus = [
      using('A', 'waiting', 'rare'),
      using('B', 'waiting', 'common'),
      using('C', 'waiting', 'common', 'answered'),
    ];
    const partProgress = { waiting: { stage: 'waiting' }, answered: { stage: 'review' } };
    assert.deepEqual(order(skus, { partProgress }), ['answered', 'common', 'rare', 'waiting']);
  });
});

describe('the card', () => {
  it('says how far a step moves the level, counting only SKUs that it alone holds back', () => {
    const cap = part('cap', ['pfas']);
    const skus = [
      sku('A', { components: [cap, cap] }),
      sku('B', { components: [cap, part('lid', ['weight'])] }),
      sku('C', { components: [cap], docState: 'draft' }),
      sku('D'),
    ];
    const { levelChange, skuCount, affectedCount } = card(skus);
    assert.deepEqual(
      { levelChange, skuCount, affectedCount },
      { levelChange: { from: 25, to: 50 }, skuCount: 3, affectedCount: 3 },
    );
  });

  it('names a few markets, and sums up many', () => {
    const reasonFor = (markets) => card([sku('A', { grade: 'NR', markets })]).reason;
    assert.match(reasonFor(['DE', 'FR', 'GB']), /markets: France and Germany\./);
    assert.match(reasonFor([...EU_MARKETS, 'GB']), /markets: EU-27\./);
  });

  it('is all clear only when no advisory stands', () => {
    const lapsing = (days) => sku(`L${days}`, { docValidUntil: addDays(today, days) });
    const { title, allClear, advisories } = card([
      sku('A', { docState: 'missing', grade: null }),
      lapsing(30),
      lapsing(31),
    ]);
    assert.deepEqual([title, allClear], ['Nothing due', false]);
    assert.deepEqual(
      advisories.map(({ id, count }) => [id, count]),
      [
        ['doc-not-issued', 1],
        ['doc-lapsing', 1],
        ['not-graded', 1],
      ],
    );
    assert.equal(card([lapsing(31)]).allClear, true);
  });
});

describe('for any portfolio', () => {
  const seeded = { seed: 2025, numRuns: 300 };
  const mostly = (usual, rare) =>
    fc.oneof({ arbitrary: fc.constant(usual), weight: 4 }, { arbitrary: rare, weight: 1 });
  const portfolios = fc
    .uniqueArray(
      fc.record({
        code: fc.stringMatching(/^[A-C0-9-]{1,3}$/),
        grade: mostly('A', fc.constantFrom('NR', null)),
        markets: fc.subarray(['DE', 'FR', 'GB']),
        docState: mostly('issued', fc.constantFrom('missing', 'draft', 'expired')),
        docValidUntil: mostly(
          null,
          fc.integer({ min: -2, max: 2 }).map((days) => addDays(today, days)),
        ),
        foodContact: fc.constantFrom(true, false, null),
        components: fc.subarray([part('cap', ['pfas']), part('lid', ['weight']), part('jar')]),
        documents: mostly([declaration()], fc.subarray([declaration('cap'), declaration('jar')])),
      }),
      { selector: ({ code }) => code, maxLength: 6 },
    )
    .map((rows) => rows.map((row) => sku(row.code, row)));
  const deadlines = [deadline(5)];

  it('the answer ignores the order of the rows', () => {
    const reordered = portfolios.chain((skus) =>
      fc.tuple(fc.constant(skus), fc.shuffledSubarray(skus, { minLength: skus.length })),
    );
    fc.assert(
      fc.property(reordered, ([skus, shuffled]) => {
        const turned = shuffled.map((row) => ({ ...row, components: row.components.toReversed() }));
        assert.deepEqual(card(turned, { deadlines }), card(skus, { deadlines }));
        assert.deepEqual(order(turned), order(skus));
      }),
      seeded,
    );
  });

  it('a lower rule never beats a higher one, and the plan starts with the next step', () => {
    const winners = new Set();
    fc.assert(
      fc.property(portfolios, (skus) => {
        const { id, ruleId, trace } = card(skus, { deadlines });
        const plan = actionPlan({ skus, today, deadlines });
        const places = plan.map((step) => RULES.findIndex((rule) => rule.id === step.ruleId));
        assert.deepEqual(places, places.toSorted());
        assert.equal(ruleId, trace.find(({ count }) => count > 0).ruleId);
        assert.equal(id, `${plan[0].ruleId}:${plan[0].subject}`);
        winners.add(ruleId);
      }),
      seeded,
    );
    assert.equal(winners.size, RULES.length);
  });
});
