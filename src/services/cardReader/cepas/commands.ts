import { RECORD_LENGTH_BYTES } from './logRecord';

/** Sends one command APDU, and resolves to the response data followed by the status word. */
export type ApduTransport = (command: number[]) => Promise<number[]>;

interface ApduResponse {
  data: number[];
  statusWord: number;
}

const STATUS_SUCCESS = 0x9000;
const STATUS_WRONG_LENGTH = 0x6700;
/** The high byte of the status word `6Cxx`, in which `xx` is the correct Le. */
const SW1_WRONG_LE = 0x6c;

// No application is selected first, because that can deselect the card's default application.
const SELECT_PURSE_FILE = [0x00, 0xa4, 0x00, 0x00, 0x02, 0x40, 0x00];
/** P1 is 3, the purse that holds the stored value. */
const READ_PURSE_HEADER = [0x90, 0x32, 0x03, 0x00];
/** The most records whose length fits in a one-byte Le. */
const MAX_PAGE_RECORD_COUNT = 15;

async function sendCommand(transport: ApduTransport, command: number[]): Promise<ApduResponse> {
  const bytes = await transport(command);
  const [sw1 = 0, sw2 = 0] = bytes.length >= 2 ? bytes.slice(-2) : [];
  const statusWord = (sw1 << 8) | sw2;
  return { data: statusWord === STATUS_SUCCESS ? bytes.slice(0, -2) : [], statusWord };
}

/** Appends the expected response length `le`, and resends once if the card corrects it. */
async function sendReadCommand(
  transport: ApduTransport,
  command: number[],
  le: number,
): Promise<ApduResponse> {
  const response = await sendCommand(transport, [...command, le]);
  if (response.statusWord >> 8 !== SW1_WRONG_LE) return response;
  return sendCommand(transport, [...command, response.statusWord & 0xff]);
}

/** Resolves to false when the card has no CEPAS file. */
export async function selectPurseFile(transport: ApduTransport): Promise<boolean> {
  const { statusWord } = await sendCommand(transport, SELECT_PURSE_FILE);
  return statusWord === STATUS_SUCCESS;
}

/** Resolves to no bytes when the card refuses. */
export async function readPurse(transport: ApduTransport): Promise<number[]> {
  const response = await sendReadCommand(transport, READ_PURSE_HEADER, 0);
  if (response.statusWord !== STATUS_WRONG_LENGTH) return response.data;

  // Older cards require Lc=0 before Le. Android sends that command; iOS rejects it as malformed.
  const retryResponse = await sendReadCommand(transport, [...READ_PURSE_HEADER, 0], 0);
  return retryResponse.data;
}

/** The page can hold fewer records than `recordCount`, and has no bytes when the card refuses. */
export async function readLogPage(
  transport: ApduTransport,
  firstIndex: number,
  recordCount: number,
): Promise<number[]> {
  const le = Math.min(recordCount, MAX_PAGE_RECORD_COUNT) * RECORD_LENGTH_BYTES;
  const { data } = await sendReadCommand(transport, [...READ_PURSE_HEADER, 1, firstIndex], le);
  return data.slice(0, le);
}
