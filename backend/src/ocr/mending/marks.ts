const BRACKETS = ['[]', '{}'];

/** Takes out of one line the dots that lead to a price, and what a frame or a speck at its ends was read as. */
export function withoutStrayMarks(line: string): string {
  let text = line
    .normalize()
    .replace(/[\s|_]+/g, ' ')
    .replace(/ ?[.…·](?: ?[.…·])*/g, (dots, at: number, whole: string) =>
      isLeader(dots, whole.slice(0, at), whole.slice(at + dots.length)) ? ' ' : dots,
    )
    .replace(/ +/g, ' ')
    .trim()
    .replace(/^[:;'‘`´~] ?/, '')
    .replace(/^· ?/, '• ');
  for (const [open, close] of BRACKETS) {
    if (text.startsWith(open) && !text.includes(close)) text = text.slice(1);
    if (text.endsWith(close) && !text.includes(open)) text = text.slice(0, -1);
  }
  return text.trim();
}

function isLeader(dots: string, before: string, after: string): boolean {
  const count = dots.replaceAll('…', '...').replaceAll(' ', '').length;
  // One dot right before a digit is a decimal point: ".5 mg".
  if (count === 1 && /^\d/.test(after)) return /^\d+[.,]\d\d\b/.test(after) && !/\d$/.test(before);
  if (count === 1 && dots.includes('·')) return false;
  const leadsToPrice = /^ ?(\p{Sc}|\d)/u.test(after);
  return count > 3 || (count > 1 && leadsToPrice) || (count < 3 && (dots.startsWith(' ') || !before));
}
