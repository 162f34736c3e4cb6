import { describe, expect, it, vi } from 'vitest';
import { createTemporaryDirectory } from '../../../../test/temporaryFiles.ts';
import { createPbfSource } from '../osmSource.ts';

/** The length of a block header, then the header of a block of 4 bytes. */
const BLOCK_HEADER = '\0\0\0\x0d\x0a\x09OSMHeader\x18\x04';

describe('createPbfSource', () => {
  it.each([
    ['empty', ''],
    ['a web page', '<html>Not found</html>'],
    ['truncated', BLOCK_HEADER],
    ['corrupt', `${BLOCK_HEADER}\x1a\x02xx`],
  ])('names a file that is %s', async (_condition, content) => {
    const readOsmElements = createPbfSource(
      createTemporaryDirectory({ 'singapore.osm.pbf': content }),
    );

    await expect(readOsmElements(vi.fn())).rejects.toThrow(
      'singapore.osm.pbf: truncated or invalid PBF',
    );
  });
});
