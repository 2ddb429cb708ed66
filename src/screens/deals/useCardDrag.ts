import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Card } from '../../domain/card';
import { CARD_MARGIN, COLUMN_HEADER_HEIGHT, type BoardViewport } from './useBoardViewport';

export const LIFT_DELAY_MS = 280;
/** A pointer that moved less than this was released in position. */
const MIN_DRAG_DISTANCE = 10;
const EDGE_SIZE = 44;
const TICK_INTERVAL_MS = 32;
const VERTICAL_SCROLL_PER_TICK = 14;
/** About half a second at a side edge scrolls by one column. */
const TICKS_PER_COLUMN_SCROLL = 18;

export interface Point {
  x: number;
  y: number;
}

interface DropTarget {
  columnIndex: number;
  rowIndex: number;
}

export interface CardDrag {
  card: Card;
  /** From the card's top-left corner to the pointer. */
  grabOffset: Point;
  startPoint: Point;
  origin: DropTarget;
  target: DropTarget;
  hasMoved: boolean;
}

interface CardDragOptions {
  viewport: BoardViewport;
  /** The sorted cards of each column. */
  cardsByColumn: Card[][];
  onOpen: (card: Card) => void;
  onDrop: (card: Card, target: DropTarget) => void;
}

function isSameTarget(a: DropTarget, b: DropTarget): boolean {
  return a.columnIndex === b.columnIndex && a.rowIndex === b.rowIndex;
}

/** Returns a column's rows during a drag, with the dragged card at its target. */
export function listDisplayedCards(
  cards: Card[],
  columnIndex: number,
  drag: CardDrag | null,
): Card[] {
  const isTarget = drag?.target.columnIndex === columnIndex;
  if (!drag || (!isTarget && !cards.some(card => card.id === drag.card.id))) return cards;
  const rows = cards.filter(card => card.id !== drag.card.id);
  if (isTarget) rows.splice(drag.target.rowIndex, 0, drag.card);
  return rows;
}

/** One gesture serves the whole board: a gesture on a card would end when its row is recycled. */
export function useCardDrag({ viewport, cardsByColumn, onOpen, onDrop }: CardDragOptions) {
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const [drag, setDragState] = useState<CardDrag | null>(null);
  // Gesture events can arrive before the render that follows the previous one.
  const dragRef = useRef(drag);
  const edgeTickCountRef = useRef(0);

  function setDrag(nextDrag: CardDrag | null) {
    dragRef.current = nextDrag;
    setDragState(nextDrag);
  }

  function liftCard(startPoint: Point) {
    const columnIndex = viewport.findColumnIndex(startPoint.x);
    if (startPoint.y < COLUMN_HEADER_HEIGHT) return;
    for (const [rowIndex, card] of (cardsByColumn[columnIndex] ?? []).entries()) {
      const bounds = viewport.getRowBounds(columnIndex, rowIndex);
      if (!bounds || startPoint.y >= bounds.top + bounds.height) continue;
      const grabOffset = {
        x: startPoint.x - viewport.getColumnLeft(columnIndex) - CARD_MARGIN,
        y: startPoint.y - bounds.top,
      };
      const origin = { columnIndex, rowIndex };
      return setDrag({ card, grabOffset, startPoint, origin, target: origin, hasMoved: false });
    }
  }

  function trackPointer(currentDrag: CardDrag, { x, y }: Point): CardDrag {
    const { startPoint, card: draggedCard } = currentDrag;
    if (!currentDrag.hasMoved && Math.hypot(x - startPoint.x, y - startPoint.y) < MIN_DRAG_DISTANCE)
      return currentDrag;
    const columnIndex = viewport.findColumnIndex(x);
    const rowsAbove = listDisplayedCards(
      cardsByColumn[columnIndex] ?? [],
      columnIndex,
      drag,
    ).filter((card, rowIndex) => {
      const bounds = viewport.getRowBounds(columnIndex, rowIndex);
      return card.id !== draggedCard.id && bounds !== null && bounds.top + bounds.height / 2 < y;
    });
    const target = { columnIndex, rowIndex: rowsAbove.length };
    return currentDrag.hasMoved && isSameTarget(target, currentDrag.target)
      ? currentDrag
      : { ...currentDrag, target, hasMoved: true };
  }

  function releaseCard(point: Point, isCancelled: boolean) {
    const finalDrag = dragRef.current && trackPointer(dragRef.current, point);
    setDrag(null);
    if (!finalDrag || isCancelled) return;
    if (!finalDrag.hasMoved) onOpen(finalDrag.card);
    else if (!isSameTarget(finalDrag.origin, finalDrag.target))
      onDrop(finalDrag.card, finalDrag.target);
  }

  function scrollAtEdges({ x, y }: Point, columnIndex: number) {
    if (y < COLUMN_HEADER_HEIGHT + EDGE_SIZE)
      viewport.scrollColumnBy(columnIndex, -VERTICAL_SCROLL_PER_TICK);
    if (y > viewport.height - EDGE_SIZE)
      viewport.scrollColumnBy(columnIndex, VERTICAL_SCROLL_PER_TICK);

    const isAtSideEdge = x < EDGE_SIZE || x > viewport.width - EDGE_SIZE;
    edgeTickCountRef.current = isAtSideEdge ? edgeTickCountRef.current + 1 : 0;
    if (edgeTickCountRef.current < TICKS_PER_COLUMN_SCROLL) return;
    edgeTickCountRef.current = 0;
    viewport.scrollToColumn(viewport.visibleColumnIndex + (x < EDGE_SIZE ? -1 : 1));
  }

  const advanceDrag = useEffectEvent(() => {
    if (!dragRef.current) return;
    const point = pointer.get();
    const nextDrag = trackPointer(dragRef.current, point);
    setDrag(nextDrag);
    if (nextDrag.hasMoved) scrollAtEdges(point, nextDrag.target.columnIndex);
  });

  // A timer, because content scrolls under a pointer that rests at an edge and emits no events.
  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return;
    const timer = setInterval(advanceDrag, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  const gesture = usePanGesture({
    testID: 'card-drag',
    activateAfterLongPress: LIFT_DELAY_MS,
    onActivate: ({ x, y }) => {
      'worklet';
      pointer.set({ x, y });
      scheduleOnRN(liftCard, { x, y });
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      pointer.set({ x, y });
    },
    onDeactivate: ({ x, y, canceled }) => {
      'worklet';
      scheduleOnRN(releaseCard, { x, y }, canceled);
    },
  });

  return { gesture, drag, pointer };
}
