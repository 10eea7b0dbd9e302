import type { Shape } from '../records';
import { createEditorState, reduceEditorState, type EditorAction, type EditorState } from './editorState';

const RED = '#F02B2B';
const BLUE = '#2F88FF';
const ARROW: Shape = { type: 'arrow', points: [0, 0, 1, 1], color: RED, strokeWidth: 0.009 };
const SAVED_SHAPES = [ARROW];
const ADD_CIRCLE: EditorAction = { type: 'putShape', index: 1, shape: { ...ARROW, type: 'circle' } };

function applyActions(...actions: EditorAction[]): EditorState {
  return actions.reduce(reduceEditorState, createEditorState(SAVED_SHAPES, RED));
}

test('a new shape is selected, unless it is freehand', () => {
  expect(applyActions(ADD_CIRCLE).selectedIndex).toBe(1);
  expect(applyActions({ ...ADD_CIRCLE, shape: { ...ARROW, type: 'path' } }).selectedIndex).toBeNull();
});

test('undoing every change returns the saved array itself, which means no changes', () => {
  expect(
    applyActions(ADD_CIRCLE, { type: 'deleteSelection' }, { type: 'undo' }, { type: 'undo' }).shapes,
  ).toBe(SAVED_SHAPES);
});

test('redo repeats an undone change', () => {
  expect(applyActions(ADD_CIRCLE, { type: 'undo' }, { type: 'redo' }).shapes).toHaveLength(2);
});

test('a new change ends redo', () => {
  expect(applyActions(ADD_CIRCLE, { type: 'undo' }, ADD_CIRCLE).redoStack).toEqual([]);
});

test('a colour applies to the selected shape alone', () => {
  const { shapes } = applyActions(ADD_CIRCLE, { type: 'selectColor', color: BLUE });
  expect(shapes.map((shape) => shape.color)).toEqual([RED, BLUE]);
});

test('choosing a drawing tool deselects, so that the next colour is for the next shape', () => {
  const state = applyActions(
    ADD_CIRCLE,
    { type: 'selectTool', tool: 'arrow' },
    { type: 'selectColor', color: BLUE },
  );
  expect(state.shapes.map((shape) => shape.color)).toEqual([RED, RED]);
});

test('an edit shows hidden markup', () => {
  expect(applyActions(ADD_CIRCLE, { type: 'toggleMarkup' }, { type: 'undo' }).isMarkupHidden).toBe(false);
});
