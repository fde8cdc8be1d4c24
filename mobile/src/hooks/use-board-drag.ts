import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { LayoutRectangle, ScrollView, View } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type { PlayerMove } from '@/api/schema';
import { playLightHaptic } from '@/device/haptics';
import { type BoardPlayer, type BoardTeam, buildMove, buildSwap } from '@/lib/teams/board';
import {
  type BoardMetrics,
  type DropTarget,
  findDropTarget,
  getEdgeScrollStep,
  type Point,
} from '@/lib/teams/drop-target';

const TRACKING_INTERVAL_MS = 32;

/** Each `point` is the finger's position in the window. */
export interface DragHandlers {
  onDragStart: (player: BoardPlayer, point: Point) => void;
  onDragMove: (point: Point) => void;
  /** `point` is null when the system cancelled the gesture. */
  onDragEnd: (player: BoardPlayer, point: Point | null) => void;
}

interface BoardDragOptions {
  teams: readonly BoardTeam[];
  metrics: BoardMetrics;
  viewportRef: RefObject<View | null>;
  rowsRef: RefObject<View | null>;
  horizontalScrollRef: RefObject<ScrollView | null>;
  verticalScrollRef: RefObject<ScrollView | null>;
  onDrop: (moves: PlayerMove[]) => void;
}

interface BoardDrag {
  handlers: DragHandlers;
  draggedPlayer: BoardPlayer | null;
  target: DropTarget | null;
  /** The finger's position in the viewport, or null until the viewport is measured. */
  pointer: SharedValue<Point | null>;
  recordScrollOffset: (offset: Partial<Point>) => void;
}

function measureView(view: View | null): Promise<LayoutRectangle> {
  return new Promise((resolve) =>
    view?.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

function subtractPoints(point: Point, origin: Point): Point {
  return { x: point.x - origin.x, y: point.y - origin.y };
}

/** Tracks a dragged player: finds the target under the finger and scrolls at the viewport's edges. */
export function useBoardDrag({
  teams,
  metrics,
  viewportRef,
  rowsRef,
  horizontalScrollRef,
  verticalScrollRef,
  onDrop,
}: BoardDragOptions): BoardDrag {
  const [draggedPlayer, setDraggedPlayer] = useState<BoardPlayer | null>(null);
  const [target, setTarget] = useState<DropTarget | null>(null);
  const pointer = useSharedValue<Point | null>(null);
  const windowPointRef = useRef<Point>({ x: 0, y: 0 });
  const scrollOffsetRef = useRef<Point>({ x: 0, y: 0 });
  const viewportFrameRef = useRef<LayoutRectangle | null>(null);

  async function locateTarget(player: BoardPlayer, point: Point): Promise<DropTarget | null> {
    return findDropTarget(
      subtractPoints(point, await measureView(rowsRef.current)),
      player,
      teams,
      metrics,
    );
  }

  function scrollAtEdges(viewport: LayoutRectangle): void {
    const point = subtractPoints(windowPointRef.current, viewport);
    const stepX = getEdgeScrollStep(point.x, viewport.width);
    const stepY = getEdgeScrollStep(point.y, viewport.height);
    const { x, y } = scrollOffsetRef.current;
    if (stepX !== 0) horizontalScrollRef.current?.scrollTo({ x: x + stepX, animated: false });
    if (stepY !== 0) verticalScrollRef.current?.scrollTo({ y: y + stepY, animated: false });
  }

  const trackPointer = useEffectEvent(async (player: BoardPlayer) => {
    if (viewportFrameRef.current) scrollAtEdges(viewportFrameRef.current);
    const nextTarget = await locateTarget(player, windowPointRef.current);
    if (nextTarget?.teamId !== target?.teamId || nextTarget?.player !== target?.player)
      setTarget(nextTarget);
  });

  // An interval, since the board must keep scrolling under a finger that rests at the edge.
  useEffect(() => {
    if (draggedPlayer === null) return;
    const interval = setInterval(() => void trackPointer(draggedPlayer), TRACKING_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [draggedPlayer]);

  function movePointer(point: Point): void {
    windowPointRef.current = point;
    pointer.set(viewportFrameRef.current && subtractPoints(point, viewportFrameRef.current));
  }

  async function startDrag(player: BoardPlayer, point: Point): Promise<void> {
    playLightHaptic();
    setTarget(null);
    setDraggedPlayer(player);
    movePointer(point);
    viewportFrameRef.current = await measureView(viewportRef.current);
    movePointer(windowPointRef.current);
  }

  async function endDrag(player: BoardPlayer, point: Point | null): Promise<void> {
    setDraggedPlayer(null);
    const dropTarget = point && (await locateTarget(player, point));
    if (dropTarget === null) return;
    playLightHaptic();
    onDrop(
      dropTarget.player
        ? buildSwap(player, dropTarget.player)
        : [buildMove(player, dropTarget.teamId)],
    );
  }

  return {
    handlers: {
      onDragStart: (player, point) => void startDrag(player, point),
      onDragMove: movePointer,
      onDragEnd: (player, point) => void endDrag(player, point),
    },
    draggedPlayer,
    target: draggedPlayer && target,
    pointer,
    recordScrollOffset: (offset) => {
      scrollOffsetRef.current = { ...scrollOffsetRef.current, ...offset };
    },
  };
}
