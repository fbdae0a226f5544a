/** Reduces the first word to its initial when `name` has several and exceeds `maxLength`. */
export function abbreviateName(name: string, maxLength: number): string {
  return name.length > maxLength ? name.replace(/^(\S)\S{2,} /u, '$1. ') : name;
}
