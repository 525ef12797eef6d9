/** The highest terrain within one band of distance. Sample `i` lies at true bearing `i * stepDeg`. */
export interface SkylineLayer {
  angleDeg: Float32Array;
  distanceM: Float32Array;
  /** 1 where the ground falls away behind the sample, 0 where the band merely ends on a slope. */
  isCrest: Uint8Array;
}

export interface Skyline {
  stepDeg: number;
  /** Nearest band first. The outline against the sky is the highest layer at each bearing. */
  layers: SkylineLayer[];
  /** The terrain grid is too coarse to place a ridge that is nearer than this. */
  trustedFromM: number;
}
