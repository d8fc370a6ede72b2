import { create as parseFont, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const FONT_FILES = {
  regular: '@expo-google-fonts/noto-sans/400Regular/NotoSans_400Regular.ttf',
  bold: '@expo-google-fonts/noto-sans/700Bold/NotoSans_700Bold.ttf',
  tamil:
    '@expo-google-fonts/noto-sans-tamil/400Regular/NotoSansTamil_400Regular.ttf',
  chinese:
    '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
};
export type FontName = keyof typeof FONT_FILES;

const REPLACEMENT_CHARACTER = '\ufffd';

interface TextRun {
  fontName: FontName;
  text: string;
}

const openFonts = new Map<FontName, Font>();

/** Parses each font once a process, on first use: the Chinese one is 10 MB. */
export function getFont(name: FontName): Font {
  let font = openFonts.get(name);
  if (!font) {
    const path = createRequire(import.meta.url).resolve(FONT_FILES[name]);
    font = parseFont(readFileSync(path)) as Font;
    openFonts.set(name, font);
  }
  return font;
}

/**
 * Splits `text` by the font that has its glyphs, since pdfkit has no font
 * fallback. A character that no font has becomes U+FFFD instead of vanishing.
 */
export function splitIntoRuns(text: string, primaryFont: FontName): TextRun[] {
  const candidates: FontName[] = [primaryFont, 'tamil', 'chinese'];
  const runs: TextRun[] = [];
  for (const character of text) {
    const codePoint = character.codePointAt(0) ?? 0;
    const match = candidates.find((name) =>
      getFont(name).hasGlyphForCodePoint(codePoint)
    );
    const fontName = match ?? primaryFont;
    const printable = match ? character : REPLACEMENT_CHARACTER;
    const lastRun = runs.at(-1);
    if (lastRun?.fontName === fontName) {
      lastRun.text += printable;
    } else {
      runs.push({ fontName, text: printable });
    }
  }
  return runs;
}
