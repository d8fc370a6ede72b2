import { brandMark, colors } from '../src/theme';

const MARK_SIZE = 100;
const TILE_RADIUS = 24;

/** Android shows the central 72 dp of an adaptive icon's 108 dp layer. */
const ADAPTIVE_LAYER_SIZE = (MARK_SIZE * 108) / 72;

/** Leaves the margin of a 24 dp status bar icon around the moon. */
const NOTIFICATION_ICON_SIZE = 68;

const { crescentPath, moonGradient, outline, skyGradient } = brandMark;

function drawGradient(
  id: string,
  [from, to]: readonly [string, string]
): string {
  return `<linearGradient id="${id}" x1="0" y1="0" x2="1" y2="1">
    <stop offset="0" stop-color="${from}"/>
    <stop offset="1" stop-color="${to}"/>
  </linearGradient>`;
}

function drawSky(size: number, cornerRadius: number): string {
  const origin = (MARK_SIZE - size) / 2;
  return `<rect x="${origin}" y="${origin}" width="${size}" height="${size}" rx="${cornerRadius}" fill="url(#sky)"/>`;
}

function drawMoon(paint: string): string {
  return `<circle cx="${outline.cx}" cy="${outline.cy}" r="${outline.r}" fill="none" stroke="${paint}" stroke-width="${outline.strokeWidth}"/>
    <path d="${crescentPath}" fill="${paint}"/>`;
}

/** Returns an SVG of the square of side `viewSize` around the mark's centre. */
function drawDocument(viewSize: number, shapes: string[]): string {
  const origin = (MARK_SIZE - viewSize) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${viewSize} ${viewSize}">
    <defs>${drawGradient('sky', skyGradient)}${drawGradient('moon', moonGradient)}</defs>
    ${shapes.join('')}
  </svg>`;
}

const goldMoon = drawMoon('url(#moon)');
const whiteMoon = drawMoon(colors.text);

/** SVG documents. */
export const iconArtwork = {
  square: drawDocument(MARK_SIZE, [drawSky(MARK_SIZE, 0), goldMoon]),
  rounded: drawDocument(MARK_SIZE, [drawSky(MARK_SIZE, TILE_RADIUS), goldMoon]),
  adaptiveBackground: drawDocument(ADAPTIVE_LAYER_SIZE, [
    drawSky(ADAPTIVE_LAYER_SIZE, 0),
  ]),
  adaptiveForeground: drawDocument(ADAPTIVE_LAYER_SIZE, [goldMoon]),
  adaptiveMonochrome: drawDocument(ADAPTIVE_LAYER_SIZE, [whiteMoon]),
  notification: drawDocument(NOTIFICATION_ICON_SIZE, [whiteMoon]),
};
