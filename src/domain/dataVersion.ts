/** Compares dotted numeric versions part by part, so `2027.1.10` is newer than `2027.1.9`. */
export function isNewerVersion(candidate: string, current: string): boolean {
  const candidateParts = candidate.split('.').map(Number);
  const currentParts = current.split('.').map(Number);
  const partCount = Math.max(candidateParts.length, currentParts.length);
  for (let index = 0; index < partCount; index++) {
    const difference = (candidateParts[index] ?? 0) - (currentParts[index] ?? 0);
    if (difference !== 0) return difference > 0;
  }
  return false;
}
