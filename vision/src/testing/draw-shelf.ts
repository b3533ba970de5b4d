import type { Rect } from '@shelf-audit/core';
import { range } from 'es-toolkit';
import sharp from 'sharp';

const PACK = { width: 90, height: 130 };
const SLOT = 96;
const PITCH = 190;
const RAIL = 26;
const MARGIN = 30;

/** A carton whose colours and print follow from its letter. */
function pack(letter: string, x: number, y: number, height: number): string {
  const hue = (letter.charCodeAt(0) * 67) % 360;
  const print = range(5).map(
    (at) => `<rect x="${15 + at * 13}" y="${22 + ((at * hue) % 5)}" width="8" height="15"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(1 ${height / PACK.height})">
    <rect width="90" height="130" fill="hsl(${hue},70%,48%)" stroke="hsl(${hue},60%,25%)"/>
    <ellipse cx="45" cy="32" rx="39" ry="20" fill="#faf6ea"/>
    <g fill="hsl(${hue + 180},70%,25%)">${print.join('')}</g>
    <circle cx="48" cy="86" r="23" fill="hsl(${hue + 60},80%,62%)"/>
    <circle cx="38" cy="92" r="9" fill="hsl(${hue + 200},70%,40%)"/>
    <rect x="8" y="116" width="34" height="6" fill="#fff"/>
  </g>`;
}

/**
 * Draws a bay with a tier for each string. A capital is a carton, a small letter is a stack of two
 * and a dot is an empty position.
 */
export async function drawShelf(tiers: string[]) {
  const columns = tiers[0].length;
  const [width, height] = [columns * SLOT + 2 * MARGIN, tiers.length * PITCH + 2 * MARGIN];
  const facings: (Rect & { tier: number })[] = [];
  const drawn = tiers.flatMap((letters, index) => {
    const [top, base] = [MARGIN + index * PITCH, MARGIN + (index + 1) * PITCH - RAIL];
    const band = (y: number, tall: number, fill: string) =>
      `<rect x="${MARGIN}" y="${y}" width="${columns * SLOT}" height="${tall}" fill="${fill}"/>`;
    const packs = [...letters].flatMap((letter, column) => {
      if (letter === '.') return [];
      const [layers, tall] = letter < 'a' ? [1, PACK.height] : [2, 74];
      return range(1, layers + 1).map((layer) => {
        const [x, y] = [MARGIN + column * SLOT + 3, base - layer * tall];
        const size = { w: PACK.width / width, h: tall / height };
        facings.push({ x: x / width, y: y / height, ...size, tier: index + 1 });
        return pack(letter, x, y, tall - 1);
      });
    });
    const tags = range(0, columns, 2).map((column) => {
      const x = MARGIN + column * SLOT + 24;
      return `<rect x="${x}" y="${base + 3}" width="48" height="20" fill="#fff"/>
        <rect x="${x + 22}" y="${base + 8}" width="20" height="10" fill="#222"/>`;
    });
    const back = [band(top, base - top, 'url(#shade)'), band(base - 26, 26, '#8d8c88')];
    return [...back, ...packs, band(base, RAIL, '#c9c8c3'), ...tags];
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="shade" x2="0" y2="1">
      <stop stop-color="#222"/><stop offset="1" stop-color="#666"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="#aaa9a4"/>${drawn.join('')}
  </svg>`;
  const photo = await sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
  return { photo, width, height, facings };
}
