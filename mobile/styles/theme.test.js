import { themes } from './theme';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((part) => {
    const value = parseInt(part, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(Object.entries(themes))('the %s theme', (_, { colors, tones, grades, gradients }) => {
  const on = (inks, grounds) =>
    inks.flatMap((ink) => grounds.map((ground) => [colors[ink], colors[ground]]));

  it('keeps all text at a contrast of 4.5', () => {
    const pairs = [
      ...on(
        ['text', 'secondary', 'brand', 'danger', 'warning', 'info'],
        ['page', 'card', 'raised', 'inset', 'selected'],
      ),
      ...on(['onBrand'], ['brand']),
      ...on(['onAmber'], ['amber']),
      ...gradients.hero.map((ground) => [colors.onHero, ground]),
      ...Object.values({ ...tones, ...grades }).map(({ text, fill }) => [text, fill]),
    ];
    expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
  });

  it('keeps outlines and icons at a contrast of 3', () => {
    expect(
      on(['outline', 'graphic'], ['page', 'card']).filter((pair) => contrast(pair) < 3),
    ).toEqual([]);
  });
});

it('defines the same colours for light and dark', () => {
  expect(Object.keys(themes.dark.colors)).toEqual(Object.keys(themes.light.colors));
});
