import { compact, uniq } from 'es-toolkit';

/** The codes that a path may name, surest first: `<code>/any.jpg`, `<code>.jpg`, `<code>_2.jpg`. */
export function codesNamedBy(path: string): string[] {
  const [file, folder] = path.normalize().split(/[\\/]/).reverse();
  const stem = file.replace(/\.[a-z]{3,4}$/i, '').trim();
  return uniq(compact([folder, stem, stem.replace(/([ _-](\d\d?|front)| ?\(\d\d?\))$/i, '')]));
}
