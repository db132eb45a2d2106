// Terser picks short names by the letters that are commonest in each file. With one alphabet for
// them all, like code reads alike throughout the bundle, and so compresses better.
import terser from 'metro-minify-terser';

const LETTERS = 'etnroisaulcdfphmgvybwxkjqzETNROISAULCDFPHMGVYBWXKJQZ';

function nameOf(index: number): string {
  const rest = Math.floor(index / LETTERS.length);
  return LETTERS.charAt(index % LETTERS.length) + (rest > 0 ? nameOf(rest - 1) : '');
}

const minify: typeof terser = (file) =>
  terser({
    ...file,
    // Metro would set seven of the letters aside for the names of each module's arguments.
    reserved: [],
    config: {
      ...file.config,
      mangle: { nth_identifier: { get: nameOf } },
      // Metro would write each Korean letter as a six-byte escape.
      output: { ascii_only: false },
    },
  });

export default minify;
