import type { ArtDefinition } from '../../types/art';
import {
  createPathTracks,
  getPathGeometry,
  type Paint,
  type PathGeometry,
  type PathTrack,
} from './paths';
import { ART_BY_ASSET } from './registry';
import { createTimeline, findElapsedMs, type Timeline } from './timeline';

interface StillPath {
  paint: Paint;
  geometry: PathGeometry;
}

export interface ArtAnimation {
  tracks: PathTrack[];
  timeline: Timeline;
  /** Elapsed time at which `timeline` shows the still frame. */
  stillMs: number;
}

const stillPathCache = new Map<string, StillPath[]>();
const animationCache = new Map<string, ArtAnimation>();

function createArtTracks(art: ArtDefinition, progressSamples: readonly number[]): PathTrack[] {
  return [
    ...createPathTracks([art.buildBackground?.() ?? []]),
    ...createPathTracks(progressSamples.map((progress) => art.buildFrame(progress))),
  ];
}

/** Returns the paths of the still frame of `artAsset`, or no paths if it has no art. */
export function getStillPaths(artAsset: string): StillPath[] {
  const art = ART_BY_ASSET[artAsset];
  if (art && !stillPathCache.has(artAsset)) {
    const paths = createArtTracks(art, [art.stillProgress]).map((track) => ({
      paint: track.paint,
      geometry: getPathGeometry(track, 0),
    }));
    stillPathCache.set(artAsset, paths);
  }
  return stillPathCache.get(artAsset) ?? [];
}

/** Returns the keyframes and timeline of `artAsset`, or undefined if it has no art. */
export function getArtAnimation(artAsset: string): ArtAnimation | undefined {
  const art = ART_BY_ASSET[artAsset];
  if (art && !animationCache.has(artAsset)) {
    const progressSamples = Array.from(
      { length: art.sampleCount },
      (_, index) => index / (art.sampleCount - 1),
    );
    const timeline = createTimeline(art.motion);
    animationCache.set(artAsset, {
      tracks: createArtTracks(art, progressSamples),
      timeline,
      stillMs: findElapsedMs(timeline, art.stillProgress),
    });
  }
  return animationCache.get(artAsset);
}
