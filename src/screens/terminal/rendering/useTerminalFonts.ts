import { loadData, Skia, type DataSourceParam, type SkTypeface } from '@shopify/react-native-skia';
import { useEffect, useState } from 'react';
import { useDialogs } from '../../../hooks/useDialogs';
import { useServices } from '../../../hooks/useServices';
import type { TerminalFonts } from './GlyphPainter';

const FONT_ASSETS: DataSourceParam[] = [
  require('../../../assets/fonts/JetBrainsMono-Regular.ttf'),
  require('../../../assets/fonts/JetBrainsMono-Bold.ttf'),
  require('../../../assets/fonts/JetBrainsMono-Italic.ttf'),
  require('../../../assets/fonts/JetBrainsMono-BoldItalic.ttf'),
];

async function loadTypeface(source: DataSourceParam): Promise<SkTypeface> {
  const typeface = await loadData(source, data => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) {
    throw new Error(`source ${source} is not a font file`);
  }
  return typeface;
}

async function loadTerminalFonts(fallbackFontUris: string[]): Promise<TerminalFonts> {
  const [typefaces, fallbackTypefaces] = await Promise.all([
    Promise.all(FONT_ASSETS.map(loadTypeface)),
    Promise.all(fallbackFontUris.map(loadTypeface)),
  ]);
  const fontProvider = Skia.TypefaceFontProvider.Make();
  const fontFamilies = [typefaces[0], ...fallbackTypefaces].map((typeface, index) => {
    const fontFamily = `TerminalFont${index}`;
    fontProvider.registerFont(typeface, fontFamily);
    return fontFamily;
  });
  fallbackTypefaces.forEach(typeface => typeface.dispose());
  return { typefaces, fontProvider, fontFamilies };
}

function disposeFonts({ typefaces, fontProvider }: TerminalFonts): void {
  typefaces.forEach(typeface => typeface.dispose());
  fontProvider.dispose();
}

/** Returns null until the fonts have loaded. */
export function useTerminalFonts(): TerminalFonts | null {
  const { fallbackFontUris } = useServices().platform;
  const { showError } = useDialogs();
  const [fonts, setFonts] = useState<TerminalFonts | null>(null);

  useEffect(() => {
    const request = loadTerminalFonts(fallbackFontUris);
    request.then(setFonts, showError);
    return () => {
      request.then(disposeFonts, () => {});
    };
  }, [fallbackFontUris, showError]);

  return fonts;
}
