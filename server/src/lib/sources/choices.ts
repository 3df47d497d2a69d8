import { z } from 'zod';
import { optionalText, requiredText } from '../desk/fields';
import { indicatorForm } from '../desk/indicator-form';
import { SIGN_MEANINGS, SIGN_SOURCES } from '../readers/signs/tables';

// What staff decide about a file or a source's reply.

const rowNumber = z.int().min(1).max(1000);

export const readChoicesSchema = z.object({
  source: z.enum(SIGN_SOURCES).optional(),
  signs: z.record(optionalText(), z.enum(SIGN_MEANINGS)),
  headerRows: z.array(
    z.object({ sheet: z.string(), layout: requiredText(100), first: rowNumber, last: rowNumber }),
  ),
});
export type ReadChoices = z.output<typeof readChoicesSchema>;

export const NO_CHOICES: ReadChoices = { signs: {}, headerRows: [] };

const matchSchema = z.object({
  key: requiredText(100),
  indicatorId: requiredText(100),
  /** The series' figures are multiplied by ten to this power, to be in the indicator's unit. */
  power: z.int().min(-6).max(6),
});
export type Match = z.output<typeof matchSchema>;

export const selectionSchema = z.object({
  choices: readChoicesSchema,
  matches: z.array(matchSchema),
  newIndicators: z.array(indicatorForm),
});
export type Selection = z.output<typeof selectionSchema>;

/** A form field that holds JSON. */
export function jsonField<Schema extends z.ZodType>(schema: Schema): z.ZodType<z.output<Schema>> {
  return z.preprocess((text) => {
    try {
      return JSON.parse(String(text));
    } catch {
      return undefined;
    }
  }, schema);
}
