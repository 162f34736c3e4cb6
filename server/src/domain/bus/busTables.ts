/** The rows of the bus tables, as the importer writes them and the server reads them. */
export interface BusTables {
  stops: BusStopRow[];
  services: BusServiceRow[];
  calls: BusCallRow[];
  shapes: BusShapeRow[];
  berths: BusBerthRow[];
}

interface PatternColumns {
  service_no: string;
  direction: number;
}

export interface BusStopRow {
  code: string;
  name: string;
  road_name: string;
  lat: number;
  lng: number;
}

export interface BusServiceRow extends PatternColumns {
  category: string;
  loop_name: string | null;
  am_peak_headway_minutes: number | null;
  am_offpeak_headway_minutes: number | null;
  pm_peak_headway_minutes: number | null;
  pm_offpeak_headway_minutes: number | null;
}

export type MinuteRange = [firstMinute: number, lastMinute: number];

export interface BusCallRow extends PatternColumns {
  stop_sequence: number;
  stop_code: string;
  distance_meters: number;
  weekday_minutes: MinuteRange | null;
  saturday_minutes: MinuteRange | null;
  sunday_minutes: MinuteRange | null;
}

export interface BusShapeRow extends PatternColumns {
  polyline: string;
}

export interface BusBerthRow {
  stop_code: string;
  service_no: string;
  berth: string;
}

export function getPatternKey({ service_no, direction }: PatternColumns): string {
  return `${service_no.toUpperCase()}/${direction}`;
}
