import {
  createPathTracks,
  getPathGeometry,
  type Paint,
  type PathGeometry,
  type PathTrack,
} from './paths';
import { ART_BY_ASSET } from './registry';
import { createTimeline, findElapsedMs, type Timeline } from './timeline';

const DEFAULT_KEYFRAME_COUNT = 13;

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

/** Returns the paths of the still frame of `artAsset`, or no paths if it has no art. */
export function getStillPaths(artAsset: string): StillPath[] {
  const art = ART_BY_ASSET[artAsset];
  if (art && !stillPathCache.has(artAsset)) {
    const paths = createPathTracks([art.buildFrame(art.stillProgress)]).map((track) => ({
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
    const keyframeCount = art.keyframeCount ?? DEFAULT_KEYFRAME_COUNT;
    const frames = Array.from({ length: keyframeCount }, (_, index) =>
      art.buildFrame(index / (keyframeCount - 1)),
    );
    const timeline = createTimeline(art.motion);
    animationCache.set(artAsset, {
      tracks: createPathTracks(frames),
      timeline,
      stillMs: findElapsedMs(timeline, art.stillProgress),
    });
  }
  return animationCache.get(artAsset);
}
