import type { Shape } from '../records';
import { putShape, type Tool } from './drag';

export interface EditorState {
  shapes: Shape[];
  undoStack: Shape[][];
  redoStack: Shape[][];
  selectedIndex: number | null;
  tool: Tool;
  /** The colour of the next shape. It follows the selected shape. */
  color: string;
  isMarkupHidden: boolean;
}

export type EditorAction =
  /** An `index` past the end adds the shape. */
  | { type: 'putShape'; index: number; shape: Shape }
  | { type: 'selectShape'; index: number | null }
  | { type: 'selectTool'; tool: Tool }
  | { type: 'selectColor'; color: string }
  | { type: 'deleteSelection' | 'undo' | 'redo' | 'toggleMarkup' };

export function createEditorState(shapes: Shape[], color: string): EditorState {
  return {
    shapes,
    undoStack: [],
    redoStack: [],
    selectedIndex: null,
    tool: 'arrow',
    color,
    isMarkupHidden: false,
  };
}

export function getSelectedShape({ shapes, selectedIndex }: EditorState): Shape | undefined {
  return selectedIndex === null ? undefined : shapes[selectedIndex];
}

function commitShapes(state: EditorState, shapes: Shape[]): EditorState {
  return { ...state, shapes, undoStack: [...state.undoStack, state.shapes], redoStack: [] };
}

function selectShape(state: EditorState, index: number | null): EditorState {
  const shape = index === null ? undefined : state.shapes[index];
  return shape === undefined
    ? { ...state, selectedIndex: null }
    : { ...state, selectedIndex: index, color: shape.color };
}

function selectColor(state: EditorState, color: string): EditorState {
  const selected = getSelectedShape(state);
  if (selected === undefined || selected.color === color) return { ...state, color };
  const shapes = state.shapes.map((shape) => (shape === selected ? { ...shape, color } : shape));
  return { ...commitShapes(state, shapes), color };
}

function undoChange(state: EditorState): EditorState {
  const shapes = state.undoStack.at(-1);
  if (shapes === undefined) return state;
  const stacks = { undoStack: state.undoStack.slice(0, -1), redoStack: [...state.redoStack, state.shapes] };
  return { ...state, ...stacks, shapes, selectedIndex: null };
}

function redoChange(state: EditorState): EditorState {
  const shapes = state.redoStack.at(-1);
  if (shapes === undefined) return state;
  return { ...commitShapes(state, shapes), redoStack: state.redoStack.slice(0, -1), selectedIndex: null };
}

/** Every action except hiding shows the markup, so that nothing is ever edited out of sight. */
export function reduceEditorState(previousState: EditorState, action: EditorAction): EditorState {
  const state = { ...previousState, isMarkupHidden: false };
  switch (action.type) {
    case 'putShape': {
      const shapes = putShape(state.shapes, action.index, action.shape);
      // Freehand strokes come in runs, and handles would get in the way of the next one.
      const isNewPath = action.shape.type === 'path' && shapes.length > state.shapes.length;
      return selectShape(commitShapes(state, shapes), isNewPath ? null : shapes.indexOf(action.shape));
    }
    case 'selectShape':
      return selectShape(state, action.index);
    case 'selectTool':
      return {
        ...state,
        tool: action.tool,
        selectedIndex: action.tool === 'select' ? state.selectedIndex : null,
      };
    case 'selectColor':
      return selectColor(state, action.color);
    case 'deleteSelection': {
      if (state.selectedIndex === null) return state;
      const shapes = state.shapes.filter((_, index) => index !== state.selectedIndex);
      return { ...commitShapes(state, shapes), selectedIndex: null };
    }
    case 'undo':
      return undoChange(state);
    case 'redo':
      return redoChange(state);
    case 'toggleMarkup':
      return { ...state, isMarkupHidden: !previousState.isMarkupHidden, selectedIndex: null };
  }
}
