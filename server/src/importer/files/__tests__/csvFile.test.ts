import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createTemporaryDirectory } from '../../../../test/temporaryFiles.ts';
import { createCodeCellSchema, latitudeCellSchema } from '../csvCells.ts';
import { readCsvRows } from '../csvFile.ts';

const rowSchema = z.object({ stop_code: createCodeCellSchema(5), lat: latitudeCellSchema });

function readRows(content) {
  return readCsvRows(createTemporaryDirectory({ 'stops.csv': content }), 'stops.csv', rowSchema);
}

describe('readCsvRows', () => {
  it.each([
    ['a byte-order mark and CRLF', '\ufeffstop_code,lat\r\n01012,1.3\r\n'],
    ['semicolons and decimal commas', 'stop_code;lat\n01012;1,3\n'],
    ['tabs', 'stop_code\tlat\n01012\t1.3\n'],
    ['another header case and spacing', ' Stop Code , LAT\n01012 , 1.3\n'],
    ['reordered and extra columns', 'lat,note,stop_code\n1.3,new,01012\n'],
    ['empty rows', 'stop_code,lat\n\n,\n01012,1.3\n,\n'],
    ['a title above the header', 'Stops, January\n\nstop_code,lat\n01012,1.3\n'],
    ['a code saved as a decimal number', 'stop_code,lat\n1012.0,1.3\n'],
    ['full-width digits and a NUL', 'stop_code,lat\n０１０１２\0,1.3\n'],
    ['dropped leading zeros', 'stop_code,lat\n1012,1.3\n'],
  ])('reads a file with %s', async (_variant, content) => {
    expect(await readRows(content)).toEqual([{ stop_code: '01012', lat: 1.3 }]);
  });

  it('names the file, row, column and value of an invalid cell', async () => {
    await expect(readRows('stop_code,lat\n\n01012,north\n')).rejects.toThrow(
      'stops.csv, row 3: lat: expected degrees from 1.15 to 1.51 (found "north")',
    );
  });

  it('names the missing column', async () => {
    await expect(readRows('stop_code\n01012\n')).rejects.toThrow(
      'columns stop_code, lat; missing lat',
    );
  });

  it('rejects a row with more cells than columns', async () => {
    await expect(readRows('stop_code,lat\n01012,1,3\n')).rejects.toThrow('row 2: 3 cells');
  });

  it('names the first row that is not UTF-8', async () => {
    await expect(readRows(Buffer.from('stop_code,lat\né', 'latin1'))).rejects.toThrow(
      'stops.csv, row 2: the text is not UTF-8',
    );
  });

  it('names the command that fetches a missing file', async () => {
    await expect(readCsvRows(createTemporaryDirectory(), 'stops.csv', rowSchema)).rejects.toThrow(
      /stops.csv: not in DATA_DIRECTORY=.*data:download/,
    );
  });
});
