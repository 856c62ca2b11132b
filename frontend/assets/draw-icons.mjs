// Draws every icon from one mark: a house that is also a map pin, with two people in it.
// Run `pnpm -C frontend draw:icons` after changing it, and commit the pictures.
import path from 'node:path';
import sharp from 'sharp';

const MARK = `
  <mask id="people" fill="black" stroke="none">
    <rect width="100" height="100" fill="white"/>
    <circle cx="37.5" cy="39" r="7.5"/>
    <circle cx="62.5" cy="39" r="7.5"/>
    <path d="M26.5 63v-2a11 11 0 0 1 22 0v2zM51.5 63v-2a11 11 0 0 1 22 0v2z"
      stroke="black" stroke-width="1" stroke-linejoin="round"/>
  </mask>
  <path d="M50 7L85 32V70H64L50 92L36 70H15V32z" mask="url(#people)"
    stroke-width="9" stroke-linejoin="round"/>`;

const GROUND = `
  <linearGradient id="blue" x2="0.4" y2="1">
    <stop stop-color="#448AFF"/><stop offset="1" stop-color="#2962FF"/>
  </linearGradient>`;

/** `scale` is the mark's share of the side. With no `cornerRadius` the ground is clear. */
function drawIcon({ size, scale, ink = 'white', cornerRadius }) {
  const inset = (100 - scale * 100) / 2;
  const ground =
    cornerRadius === undefined
      ? ''
      : `${GROUND}<rect width="100" height="100" rx="${cornerRadius}" fill="url(#blue)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">
    ${ground}
    <g transform="translate(${inset} ${inset}) scale(${scale})" fill="${ink}" stroke="${ink}">
      ${MARK}
    </g>
  </svg>`;
}

const ICONS = {
  icon: { size: 1024, scale: 0.66, cornerRadius: 0 },
  // Android crops an adaptive icon to a circle 61% as wide.
  'adaptive-icon': { size: 1024, scale: 0.48 },
  splash: { size: 512, scale: 0.62, ink: '#448AFF' },
  'notification-icon': { size: 96, scale: 0.92 },
  favicon: { size: 96, scale: 0.76, cornerRadius: 22 },
};

for (const [name, options] of Object.entries(ICONS)) {
  const picture = sharp(Buffer.from(drawIcon(options)));
  // The App Store refuses an icon that has an alpha channel.
  if (options.cornerRadius === 0) picture.removeAlpha();
  await picture.png().toFile(path.join(import.meta.dirname, `${name}.png`));
}
