// Dragging stops with the pointer or the keyboard. Rows stay still, and a line shows where the stop will land.
import {
  closestCorners,
  DndContext,
  DragOverlay,
  KeyboardSensor,
  PointerSensor,
  pointerWithin,
  useDndContext,
  useDraggable,
  useDroppable,
  useSensor,
  useSensors,
} from '@dnd-kit/core';
import { sortableKeyboardCoordinates } from '@dnd-kit/sortable';
import { reorderTwo } from 'ionicons/icons';
import { Icon } from '../../components/Icon.jsx';
import classes from '../../routes/routes.module.css';
import { landsAfter } from './moves.js';

const POINTER = { activationConstraint: { distance: 5 } };
const KEYBOARD = {
  coordinateGetter: sortableKeyboardCoordinates,
  scrollBehavior: 'auto',
  keyboardCodes: { start: ['Space'], end: ['Space', 'Enter'], cancel: ['Escape', 'Tab'] },
};

const nameOf = (item) => item.data.current.name;
const ACCESSIBILITY = {
  screenReaderInstructions: {
    draggable:
      'Press Space to lift this stop, the up and down arrows to move it, and Space to drop it. Escape cancels. Or press Enter to choose its place from a list.',
  },
  announcements: {
    onDragStart: ({ active }) => `Lifted ${nameOf(active)}.`,
    onDragOver: ({ over }) => over && `Over ${over.data.current.where}.`,
    onDragEnd: ({ active, over }) =>
      `${nameOf(active)} was ${over ? `dropped at ${over.data.current.where}` : 'not moved'}.`,
    onDragCancel: ({ active }) => `${nameOf(active)} was not moved.`,
  },
};

const placeUnder = (drag) => (drag.pointerCoordinates ? pointerWithin(drag) : closestCorners(drag));

/** A small label beside the pointer, so that it hides neither the rows nor the line. */
function Carried() {
  const { active, activatorEvent, activeNodeRect } = useDndContext();
  const grabbedAt = activatorEvent?.clientX - activeNodeRect?.left;
  return (
    <DragOverlay dropAnimation={null}>
      {active && (
        <div className={classes.overlay} aria-hidden>
          <strong className="clip" style={{ left: grabbedAt ? grabbedAt + 12 : '45%' }}>
            {nameOf(active)}
          </strong>
        </div>
      )}
    </DragOverlay>
  );
}

/** `onDrop(stopId, from, to)` gets two positions, as moves.js describes them. */
export function DragArea({ onDrop, children }) {
  const sensors = useSensors(useSensor(PointerSensor, POINTER), useSensor(KeyboardSensor, KEYBOARD));
  function drop({ active, over }) {
    if (over) onDrop(active.id, active.data.current.position, over.data.current.position);
  }
  return (
    <DndContext sensors={sensors} collisionDetection={placeUnder} accessibility={ACCESSIBILITY} onDragEnd={drop}>
      {children}
      <Carried />
    </DndContext>
  );
}

/** The end of `route`, or of an idle van's, as a place to drop. `look` is 'before' or 'into'. */
export function RouteEnd({ route: { id, vehicle, stops }, look, disabled, ...props }) {
  const data = {
    position: { routeId: id, vehicleId: vehicle.id, index: stops.length },
    where: `the end of ${vehicle.name}`,
  };
  const { setNodeRef, isOver } = useDroppable({ id: `${look}-${vehicle.id}`, data, disabled });
  return <div ref={setNodeRef} data-drop={isOver ? look : undefined} {...props} />;
}

/** `onPress(id)` is called for a click or Enter, where there was no drag. */
export function DraggableStop({ id, name, where, position, disabled, onPress, children }) {
  const data = { name, where, position };
  const drag = useDraggable({ id, data, disabled });
  const { setNodeRef, isOver, active } = useDroppable({ id, data });
  const isTarget = isOver && !drag.isDragging;
  return (
    <li ref={setNodeRef} data-stop={id}>
      <div
        ref={drag.setNodeRef}
        className={classes.row}
        data-movable
        data-lifted={drag.isDragging || undefined}
        data-drop={isTarget ? (landsAfter(active.data.current.position, position) ? 'after' : 'before') : undefined}
        onClick={() => !disabled && !active && onPress(id)}
        {...drag.listeners}
      >
        {children}
        <button
          type="button"
          ref={drag.setActivatorNodeRef}
          className={classes.handle}
          aria-label={`Move ${name}`}
          {...drag.attributes}
        >
          <Icon icon={reorderTwo} />
        </button>
      </div>
    </li>
  );
}
