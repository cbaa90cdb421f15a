import { z } from 'zod';

/** Reads a variable's text. Its error message completes "PORT must be …". */
export type Value<T> = z.ZodType<T, string>;

export const text: Value<string> = z.string();

export const onOrOff: Value<boolean> = z.stringbool('on or off');

export const webAddress: Value<string> = z.url({ protocol: /^https?$/, error: 'an http or https address' });

export function wholeNumber(least: number, most: number): Value<number> {
  const wanted = `a whole number from ${least} to ${most}`;
  return text.transform(Number).pipe(z.int(wanted).min(least, wanted).max(most, wanted));
}

export const countOrOff: Value<number | false> = text
  .refine((value) => /^(off|[1-9]\d*)$/i.test(value), 'a whole number above 0, or off')
  .transform((value) => Number(value) || false);

function listOf(item: z.ZodType, wanted: string): Value<string[]> {
  return text
    .transform((value) => value.split(/[\s,]+/).filter(Boolean))
    .refine((items) => z.array(item).safeParse(items).success, `${wanted}, with commas between`);
}

export const networks = listOf(
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine((network) => !network.endsWith('/0')),
  'addresses or ranges short of the whole internet, such as 127.0.0.1 or 10.0.0.0/8',
);

export const origins = listOf(
  text.refine((value) => URL.parse(value)?.origin === value),
  'origins such as https://example.org, with no path or final slash',
);
