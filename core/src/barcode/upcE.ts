// UPC-E is a UPC-A with a run of zeros left out. Its seventh digit says where the run was.

function restoreZeros(code: string): string {
  const place = code.charAt(6);
  if (place <= '2') return `${code.slice(0, 3)}${place}0000${code.slice(3, 6)}`;
  if (place === '3') return `${code.slice(0, 4)}00000${code.slice(4, 6)}`;
  if (place === '4') return `${code.slice(0, 5)}00000${code.charAt(5)}`;
  return `${code.slice(0, 6)}0000${place}`;
}

/** The UPC-E of a 12-digit UPC-A, if it has one. Where several would expand to it, the standard takes the first. */
export function compressUpcA(upcA: string): string | undefined {
  if (!/^[01]\d{4}00\d{5}$|^[01]\d{5}0000\d\d$/.test(upcA)) return undefined;
  const body = upcA.slice(0, 11);
  const short = [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA.charAt(3)}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(0, 5)}${upcA.charAt(10)}4`,
    `${upcA.slice(0, 6)}${upcA.charAt(10)}`,
  ].find((candidate) => restoreZeros(candidate) === body);
  return short && short + upcA.charAt(11);
}

/** The UPC-A that eight digits stand for, if they are well formed as a UPC-E. The check digit is not tested. */
export function expandUpcE(code: string): string | undefined {
  const upcA = restoreZeros(code) + code.charAt(7);
  return compressUpcA(upcA) === code ? upcA : undefined;
}
