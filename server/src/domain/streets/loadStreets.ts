import type { DriveNetwork } from '../../routing/streets/driveNetwork.ts';
import type { WalkNetwork } from '../../routing/streets/walkNetwork.ts';
import type { LoadContext } from '../loadContext.ts';
import { loadDriveNetwork, loadWalkNetwork } from './streetRepository.ts';

export interface Streets {
  walkNetwork: WalkNetwork;
  driveNetwork: DriveNetwork;
}

export async function loadStreets({ snapshot }: LoadContext): Promise<Streets> {
  return {
    walkNetwork: await loadWalkNetwork(snapshot),
    driveNetwork: await loadDriveNetwork(snapshot),
  };
}
