import axe from 'axe-core';

/** Runs in the page, so it can use nothing from outside itself. */
async function measureLayout() {
  const TARGET = 44;
  const LEAST_ROOM = 120;
  const SLACK = 1.5;
  const CONTROLS =
    'input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const RAW_KEY = /^[a-z]+([A-Z.:][\w-]+)+$|\{\{|\bundefined\b|\bNaN\b|\[object /;
  const FILE_OR_HOST = /\.(pdf|json|csv|zip|jpg|png|example)$/;

  const faults = new Set();
  const words = (node) => node.ariaLabel || node.textContent.replace(/\p{Co}/gu, '').trim();
  const report = (fault, node) => faults.add(`${fault}: ${words(node).slice(0, 60)}`);
  const box = (node) => node.getBoundingClientRect();
  const ancestors = (node) => (node ? [node, ...ancestors(node.parentElement)] : []);
  const scrolls = (node, axis) => /auto|scroll/.test(getComputedStyle(node)[`overflow${axis}`]);
  const spillsSideways = (inner, outer) =>
    inner.left < outer.left - SLACK || inner.right > outer.right + SLACK;
  const spillsDown = (inner, outer) =>
    inner.top < outer.top - SLACK || inner.bottom > outer.bottom + SLACK;
  const overlap = (...boxes) => {
    const edge = (side, pick) => pick(...boxes.map((each) => each[side]));
    const width = edge('right', Math.min) - edge('left', Math.max);
    return Math.min(width, edge('bottom', Math.min) - edge('top', Math.max)) > SLACK;
  };

  const inUse = (node) =>
    node.checkVisibility({ visibilityProperty: true }) &&
    !node.closest('[aria-hidden=true] *, [inert], .pdfViewer');
  const layer = [...document.querySelectorAll('[aria-modal=true]')].findLast(inUse);
  const all = [...(layer ?? document.body).querySelectorAll('*')].filter(inUse);
  const ownText = (node) =>
    [...node.childNodes].filter((child) => child instanceof Text && child.data.trim());
  const controls = all.filter((node) => node.matches(CONTROLS));
  const texts = all.filter((node) => !node.matches('textarea') && ownText(node).length > 0);
  // Pull to refresh wraps a scroller in a second one, which never moves.
  const scrollers = all.filter(
    (node) =>
      node.matches('div') &&
      scrolls(node, 'Y') &&
      !scrolls(node.firstElementChild ?? document.body, 'Y'),
  );
  const screen = new DOMRect(0, 0, innerWidth, innerHeight);

  for (const control of controls) {
    const { width, height } = box(control);
    if (Math.min(width, height) < TARGET - 0.5) report('small target', control);
  }

  for (const node of [...texts, ...controls]) {
    if (RAW_KEY.test(words(node)) && !FILE_OR_HOST.test(words(node))) report('raw key', node);
    const chain = ancestors(node.parentElement);
    const upTo = (axis) => {
      const end = chain.findIndex((each) => scrolls(each, axis));
      return end < 0 ? chain : chain.slice(0, end);
    };
    const drawn = (each) => getComputedStyle(each).display !== 'contents' && box(each).height > 0;
    const placed = ancestors(node)
      .slice(0, 2)
      .some((each) => getComputedStyle(each).position === 'absolute');
    const inline = getComputedStyle(node).display === 'inline';
    const holders = placed || inline ? [] : upTo('X').filter(drawn).map(box);
    // A negative margin reaches into its holder's padding on purpose.
    const { marginLeft, marginRight } = getComputedStyle(node);
    const reach = (margin) => Math.max(-parseFloat(margin), 0);
    const left = box(node).left + reach(marginLeft);
    const right = box(node).right - reach(marginRight);
    if (holders.some((holder) => spillsSideways({ left, right }, holder)))
      report('overflows', node);
    const pinned = !scrollers.some((scroller) => scroller.contains(node));
    if (pinned && spillsDown(box(node), screen)) report('off the screen', node);
  }

  for (const node of texts) {
    const style = getComputedStyle(node);
    const tooWide = node.scrollWidth > node.clientWidth + SLACK;
    const tooTall = node.scrollHeight > node.clientHeight + parseFloat(style.fontSize) / 2;
    // A row may shorten a long name to a few lines, since the screen that it opens has it in full.
    const shortened =
      style.webkitLineClamp !== 'none' && node.closest('[role=button], [role=checkbox]');
    if (style.display !== 'inline' && (tooWide || tooTall) && !shortened) report('clipped', node);

    // A word may break only where it has most of the screen's width and still doesn't fit.
    const roomy = box(node).width > Math.min(innerWidth, 390) * 0.6;
    if (roomy || shortened || node.textContent.includes('@')) continue;
    for (const text of ownText(node)) {
      for (const { 0: word, index } of text.data.matchAll(/\p{L}{2,}/gu)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (range.getClientRects().length > 1) report('breaks a word', node);
      }
    }
  }

  for (const scroller of scrollers) {
    const { scrollTop, scrollHeight, clientHeight } = scroller;
    if (scrollHeight > clientHeight + SLACK && clientHeight < LEAST_ROOM) {
      faults.add(`only ${clientHeight} points are left to scroll in`);
    }
    const over = controls.filter((node) => !scrollers.some((each) => each.contains(node)));
    if (!over.some((control) => overlap(box(control), box(scroller)))) continue;
    // A long list learns its length only as it is scrolled.
    do {
      scroller.scrollTop = scroller.scrollHeight;
      for (let frame = 0; frame < 6; frame += 1) await new Promise(requestAnimationFrame);
    } while (scroller.scrollHeight - scroller.scrollTop > clientHeight + SLACK);
    for (const node of scroller.querySelectorAll(`${CONTROLS}, [dir=auto]`)) {
      const cover =
        inUse(node) && over.find((each) => overlap(box(each), box(node), box(scroller)));
      if (cover) report(`stays under "${words(cover)}"`, node);
    }
    scroller.scrollTop = scrollTop;
  }

  // Every device asks for reduced motion. Only the spinner of a wait may turn.
  for (const { effect } of document.getAnimations()) {
    const endless = effect.getTiming().iterations === Infinity;
    if (endless && !effect.target.closest('[aria-hidden=true]')) report('moves', effect.target);
  }
  return [...faults];
}

export const layoutFaults = (page) => page.evaluate(measureLayout);

async function runAxe(page, rules) {
  if (await page.evaluate(() => !window.axe)) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }),
    rules,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
  );
}

export const axeFaults = (page) => runAxe(page, ['wcag2a', 'wcag2aa', 'wcag21aa']);

export const contrastFaults = (page) => runAxe(page, ['color-contrast']);
