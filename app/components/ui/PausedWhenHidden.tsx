/** On a phone, a covered screen keeps its sizes, so nothing need pause. */
export { Fragment as PausedWhenHidden } from 'react';
