import { encode } from 'jpeg-js';
import { getSeededFraction, pickSeeded } from './seededValues.ts';

const WIDTH = 640;
const HEIGHT = 360;
const HORIZON_Y = 96;
const JPEG_QUALITY = 85;

// Sizes at the bottom edge of the image, in pixels. They shrink towards the horizon.
const LANE_WIDTH = 130;
const CAR_WIDTH = 78;

const LANE_COUNT = 4;
const CARS_PER_LANE = 22;
const BUILDING_WIDTH = 20;
const BRIDGE_CAMERA_IDS = ['2701', '4703'];

const COLORS = {
  sky: 'cfe3f2',
  building: 'a3b4c6',
  sea: '5f97ad',
  grass: '6f9c63',
  kerb: 'c9c9c4',
  road: '5a5d66',
  marking: 'e8e8e3',
  glass: '27303d',
  tailLight: 'e5372e',
};
const CAR_COLORS = ['f2f2f0', 'b9bec6', '39404d', 'a8322d', '2f62a8', 'e0b230'] as const;

/** A road that is drawn in one-point perspective. `scale` is 0 at the horizon and 1 at the bottom. */
class RoadScene {
  readonly pixels = Buffer.alloc(WIDTH * HEIGHT * 4);
  private readonly vanishingX: number;

  constructor(private readonly cameraId: string) {
    this.vanishingX = WIDTH * (0.2 + 0.6 * getSeededFraction(cameraId));
  }

  drawBackground(): void {
    const ground = BRIDGE_CAMERA_IDS.includes(this.cameraId) ? COLORS.sea : COLORS.grass;
    this.fillRectangle(WIDTH / 2, HEIGHT, WIDTH, HEIGHT, ground);
    this.fillRectangle(WIDTH / 2, HORIZON_Y, WIDTH, HORIZON_Y, COLORS.sky);
    for (let x = 0; x < WIDTH; x += BUILDING_WIDTH + 3) {
      const height = 8 + 55 * getSeededFraction(`${this.cameraId}:${x}`) ** 2;
      this.fillRectangle(x, HORIZON_Y, BUILDING_WIDTH, height, COLORS.building);
    }
  }

  drawRoad(): void {
    for (let y = HORIZON_Y + 1; y <= HEIGHT; y++) {
      const scale = (y - HORIZON_Y) / (HEIGHT - HORIZON_Y);
      const centerX = this.getX(LANE_COUNT / 2, scale);
      const roadWidth = LANE_COUNT * LANE_WIDTH * scale;
      this.fillRectangle(centerX, y, roadWidth * 1.1, 1, COLORS.kerb);
      this.fillRectangle(centerX, y, roadWidth, 1, COLORS.road);
      const isBetweenDashes = Math.floor(6 / scale) % 2 === 1;
      if (isBetweenDashes) continue;
      for (let lane = 1; lane < LANE_COUNT; lane++) {
        this.fillRectangle(this.getX(lane, scale), y, 5 * scale, 1, COLORS.marking);
      }
    }
  }

  /** Draws from the horizon forwards, so that near cars cover far ones. */
  drawTraffic(seed: string, density: number): void {
    for (let row = CARS_PER_LANE; row > 0; row--) {
      for (let lane = 0; lane < LANE_COUNT; lane++) {
        const carSeed = `${this.cameraId}:${seed}:${row}:${lane}`;
        if (getSeededFraction(carSeed) > density) continue;
        const scale = 1 / (0.8 + 0.3 * row + 0.05 * (lane % 2));
        this.drawCar(lane, scale, pickSeeded(`${carSeed}:color`, CAR_COLORS));
      }
    }
  }

  private drawCar(lane: number, scale: number, color: string): void {
    const x = this.getX(lane + 0.5, scale);
    const y = HORIZON_Y + scale * (HEIGHT - HORIZON_Y);
    const size = CAR_WIDTH * scale;
    this.fillRectangle(x, y, 0.9 * size, 0.1 * size, COLORS.glass);
    this.fillRectangle(x, y - 0.1 * size, size, 0.32 * size, color);
    this.fillRectangle(x, y - 0.4 * size, 0.8 * size, 0.3 * size, color);
    this.fillRectangle(x, y - 0.43 * size, 0.68 * size, 0.2 * size, COLORS.glass);
    for (const offset of [-0.36, 0.36]) {
      this.fillRectangle(x + offset * size, y - 0.26 * size, size / 6, size / 12, COLORS.tailLight);
    }
  }

  private getX(lanePosition: number, scale: number): number {
    const bottomX = WIDTH / 2 + (lanePosition - LANE_COUNT / 2) * LANE_WIDTH;
    return this.vanishingX + (bottomX - this.vanishingX) * scale;
  }

  private fillRectangle(
    centerX: number,
    bottomY: number,
    width: number,
    height: number,
    color: string,
  ): void {
    const left = Math.max(0, Math.round(centerX - width / 2));
    const right = Math.min(WIDTH, Math.round(centerX + width / 2));
    for (let y = Math.round(bottomY - height); y < Math.round(bottomY); y++) {
      this.pixels.fill(`${color}ff`, (y * WIDTH + left) * 4, (y * WIDTH + right) * 4, 'hex');
    }
  }
}

/** Returns a JPEG of a road on which the fraction `density` of the car positions is occupied. */
export function drawCameraImage(cameraId: string, seed: string, density: number): Buffer {
  const scene = new RoadScene(cameraId);
  scene.drawBackground();
  scene.drawRoad();
  scene.drawTraffic(seed, density);
  return encode({ data: scene.pixels, width: WIDTH, height: HEIGHT }, JPEG_QUALITY).data;
}
