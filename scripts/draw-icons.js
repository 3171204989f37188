// Draws the app's icons, and the white mark used for the splash screen and Android's adaptive icon.
import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

/** A carton with a tick at its corner, centred on a 1,024 square. */
const mark = (scale, color = '#fff') => `
  <mask id="clear">
    <rect x="-400" y="-400" width="800" height="800" fill="#fff"/>
    <circle cx="170" cy="160" r="150"/>
  </mask>
  <mask id="tick">
    <circle cx="170" cy="160" r="120" fill="#fff"/>
    <path d="M114 162l40 40 72-80" fill="none" stroke="#000" stroke-width="32"/>
  </mask>
  <g transform="translate(500 512) scale(${scale})">
    <path mask="url(#clear)" fill="none" stroke="${color}" stroke-width="38"
      d="M0-270L234-135V135L0 270-234 135V-135ZM-234-135L0 0 234-135M0 0V270M-117-202L117-67"/>
    <circle cx="170" cy="160" r="120" fill="${color}" mask="url(#tick)"/>
  </g>`;

const ground = `
  <linearGradient id="ground" x2="1" y2="1">
    <stop stop-color="#0E9F6E"/><stop offset="1" stop-color="#455A64"/>
  </linearGradient>
  <rect width="1024" height="1024" fill="url(#ground)"/>`;

const draw = (shapes) =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
      stroke-linecap="round" stroke-linejoin="round">${shapes}</svg>`),
  );

const asset = (name) => fileURLToPath(new URL(`../mobile/assets/${name}`, import.meta.url));

await draw(ground + mark(1.1))
  .removeAlpha()
  .toFile(asset('icon.png'));
await draw(mark(0.85)).toFile(asset('mark.png'));
// iOS puts its own dark ground behind this one.
await draw(mark(1.1, '#34D399')).toFile(asset('icon-dark.png'));
// Android's status bar adds no margin, and shows the image at 24 points.
await draw(mark(1.62)).resize(96).toFile(asset('notification.png'));
