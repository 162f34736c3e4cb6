export interface CardReader {
  isSupported(): Promise<boolean>;
}
