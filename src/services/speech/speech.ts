export interface Speech {
  isAvailable(): boolean;
}
