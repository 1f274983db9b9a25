import * as z from 'zod';
import { StartupError } from '../startup-error';

export type Environment = Record<string, string | undefined>;

/** A list separated by commas or white space. */
export function createListSetting<Item>(itemSchema: z.ZodType<Item, string>): z.ZodType<Item[], string> {
  return z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema));
}

/** The error names every bad setting and never prints a value. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;

  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] === undefined
      ? `${name} is not set.`
      : `${name} is malformed: ${issue.message}.`;
  });
  throw new StartupError(
    [...lines, 'Settings come from the environment or .env; see .env.example.'].join('\n'),
  );
}
