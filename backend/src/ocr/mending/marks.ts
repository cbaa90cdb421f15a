const DOTS = / ?[.…·](?: ?[.…·])*/g;

/**
 * Takes out of one line what a frame or a speck at its ends was read as. The dots that lead to a price become a
 * tab.
 */
export function withoutStrayMarks(line: string): string {
  return line
    .normalize()
    .replace(/[\s|_]+/g, ' ')
    .replace(DOTS, (dots, at: number, whole: string) =>
      isLeader(dots, whole.slice(0, at), whole.slice(at + dots.length)) ? '\t' : dots,
    )
    .replace(/^\s+| +$/g, '')
    .replace(/^([:;'‘`´~]|“(?!.*[”"])|\[(?!.*\])|\{)\s*/, '')
    .replace(/^([^[]*?)\s*[\]}]$/, '$1')
    .replace(/^(· ?|[e*] (?=\p{Lu}\p{Ll}))/u, '• ')
    .replace(/^[oO](?= ?m?g$)/, '0');
}

function isLeader(dots: string, before: string, after: string): boolean {
  const count = dots.replaceAll('…', '...').replaceAll(' ', '').length;
  // One dot right before a digit is a decimal point, as in ".5 mg", unless the number has its own.
  if (count === 1 && /^\d/.test(after)) return /^\d+[.,]\d\d\b/.test(after) && !/\d$/.test(before);
  if (count === 1 && dots.includes('·')) return false;
  const leadsToPrice = /^ ?[\p{Sc}\d]/u.test(after);
  return count > 3 || (count > 1 && leadsToPrice) || (count < 3 && (dots.startsWith(' ') || !before));
}

/** On a page where dots lead to prices and no number has decimals, one dot before a price is the last of those. */
export function withoutLastDot(line: string): string {
  return line.replace(/(^| )\.(?=\d\d$)/, '\t').trimStart();
}
