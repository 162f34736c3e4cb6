import { Router } from 'express';
import { getTerminus, preferBoardableCalls } from '../../src/domain/bus/headings.ts';
import { formatIsoTime } from '../../src/lib/singaporeTime.ts';
import { listApproachingBuses, type SimulatedBus } from './busFleet.ts';
import { pickSeeded } from './seededValues.ts';
import type { SimulatorContext } from './simulatorContext.ts';

const EMPTY_SLOT = {
  OriginCode: '',
  DestinationCode: '',
  EstimatedArrival: '',
  Monitored: 0,
  Latitude: '',
  Longitude: '',
  VisitNumber: '',
  Load: '',
  Feature: '',
  Type: '',
};

function toSlot(bus: SimulatedBus | undefined): typeof EMPTY_SLOT {
  if (!bus) return EMPTY_SLOT;
  const { tripId, call, arrivalTime, position } = bus;
  return {
    OriginCode: call.pattern.calls[0]?.stop.code ?? '',
    DestinationCode: getTerminus(call.pattern).code,
    EstimatedArrival: formatIsoTime(arrivalTime),
    Monitored: position ? 1 : 0,
    Latitude: position?.lat.toFixed(6) ?? '0.0',
    Longitude: position?.lng.toFixed(6) ?? '0.0',
    VisitNumber: String(call.visitNumber),
    Load: position ? pickSeeded(`load/${tripId}`, ['SEA', 'SEA', 'SEA', 'SDA', 'LSD']) : 'SEA',
    Feature: 'WAB',
    Type: pickSeeded(`deck/${tripId}`, ['SD', 'SD', 'DD', 'DD', 'DD', 'BD']),
  };
}

function listServices(stopCode: string, context: SimulatorContext): object[] {
  const { busNetwork } = context;
  return busNetwork.listServiceNos(stopCode).flatMap((serviceNo) => {
    const [first, second, third] = preferBoardableCalls(busNetwork.listCalls(stopCode, serviceNo))
      .flatMap((call) => listApproachingBuses(call, context))
      .sort((left, right) => left.arrivalTime.getTime() - right.arrivalTime.getTime());
    if (!first) return [];
    return {
      ServiceNo: serviceNo,
      Operator: 'SBST',
      NextBus: toSlot(first),
      NextBus2: toSlot(second),
      NextBus3: toSlot(third),
    };
  });
}

export function createBusArrivalFeedRouter(context: SimulatorContext): Router {
  return Router().get('/datamall/v3/BusArrival', (request, response) => {
    const { BusStopCode } = request.query;
    if (typeof BusStopCode === 'string') {
      response.json({ BusStopCode, Services: listServices(BusStopCode, context) });
    } else {
      response.status(403).send('<html><body>Access Denied</body></html>');
    }
  });
}
