import sharp, { type Sharp } from 'sharp';

/** Strokes in a 20 × 36 box, so that the picture does not depend on installed fonts. */
const DIGIT_PATHS = [
  'M10 0C-3 0-3 36 10 36C23 36 23 0 10 0',
  'M3 8L12 0V36',
  'M1 8C2-3 21-3 18 12L1 36H20',
  'M1 5C8-5 29 7 8 17C29 21 15 45 0 32',
  'M15 36V0L0 26H21',
  'M18 0H3L2 16C26 6 24 46 0 33',
  'M16 1C-2-2-4 36 10 36C24 36 22 6 1 20',
  'M0 0H19L7 36',
  'M10 16C-2 14 0 0 10 0C20 0 22 14 10 16C-4 19-1 36 10 36C21 36 24 19 10 16',
  'M4 35C22 38 24 0 10 0C-4 0-2 30 19 16',
];

const WHEEL_PITCH = 40;

function drawDigits(digits: string, drawBackground: (index: number) => string): string {
  const left = (-digits.length * WHEEL_PITCH) / 2;
  return [...digits]
    .map(
      (digit, index) => `<g transform="translate(${left + index * WHEEL_PITCH + 10} -18)">
        ${drawBackground(index)}<path d="${DIGIT_PATHS[Number(digit)]}"/></g>`,
    )
    .join('');
}

/** Draws a 640 × 480 meter face: a roller counter at `centerY`, and a serial number below it. */
export function drawCounter(whole: string, fraction: string, centerY = 240): Sharp {
  const drawWheel = (index: number): string =>
    `<rect x="-10" y="-14" width="39" height="64" stroke="none" fill="${index < whole.length ? '#181818' : '#b3261e'}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480">
    <rect width="640" height="480" fill="#d9d6cf"/>
    <g transform="translate(320 ${centerY})" fill="none" stroke-width="4" stroke-linecap="round" stroke-linejoin="round">
      <g stroke="#fff">${drawDigits(whole + fraction, drawWheel)}</g>
      <g stroke="#000" transform="translate(0 150)">${drawDigits('998877', () => '')}</g>
    </g></svg>`;
  return sharp(Buffer.from(svg));
}
