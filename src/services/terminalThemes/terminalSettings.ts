import { z } from 'zod';
import { clampNumber } from '../../utils/clampNumber';

export const FONT_SIZE_RANGE = { minimum: 8, maximum: 28, step: 1 };
export const LINE_HEIGHT_RANGE = { minimum: 1.2, maximum: 2, step: 0.1 };

export const terminalSettingsSchema = z.object({
  fontSize: z.number().min(FONT_SIZE_RANGE.minimum).max(FONT_SIZE_RANGE.maximum).catch(13),
  lineHeight: z.number().min(LINE_HEIGHT_RANGE.minimum).max(LINE_HEIGHT_RANGE.maximum).catch(1.5),
  cursorShape: z.enum(['block', 'bar', 'underline']).catch('block'),
  isCursorBlinking: z.boolean().catch(true),
});
export type TerminalSettings = z.infer<typeof terminalSettingsSchema>;

export function clampFontSize(fontSize: number): number {
  return clampNumber(Math.round(fontSize), FONT_SIZE_RANGE.minimum, FONT_SIZE_RANGE.maximum);
}
